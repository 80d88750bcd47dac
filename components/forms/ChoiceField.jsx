import FieldFrame from '@/components/forms/FieldFrame';
import { useController } from 'react-hook-form';

/** A choice among `options`, shown by `Control`: ChipGroup or SegmentedControl. */
export default function ChoiceField({ name, label, isRequired, hint, options, Control, onChange }) {
	const { field, fieldState } = useController({ name });

	function changeValue(nextValue) {
		if (nextValue === field.value) return;
		onChange?.(nextValue, field.value);
		field.onChange(nextValue);
	}

	return (
		<FieldFrame
			name={name}
			label={label}
			isRequired={isRequired}
			error={fieldState.error}
			hint={hint}
		>
			<Control label={label} options={options} value={field.value} onChange={changeValue} />
		</FieldFrame>
	);
}
