import FieldFrame from '@/components/forms/FieldFrame';
import { PickerButton } from '@/components/ui/input';
import { useState } from 'react';
import { useController } from 'react-hook-form';

/**
 * A field whose value is chosen in a sheet. `renderSheet({ value, chooseValue, closeSheet })` renders that
 * sheet while it is open. An optional value can be cleared. `dependentNames` are the fields whose
 * errors depend on this one.
 */
export default function PickerField({
	name,
	label,
	icon,
	isRequired,
	placeholder = isRequired ? 'Choose' : 'Optional',
	isClearable = !isRequired,
	isInitiallyOpen = false,
	dependentNames,
	formatValue,
	renderSheet,
	onChange,
}) {
	const { field, fieldState } = useController({ name, rules: { deps: dependentNames } });
	const [isOpen, setIsOpen] = useState(isInitiallyOpen);

	function chooseValue(nextValue) {
		setIsOpen(false);
		onChange?.(nextValue);
		field.onChange(nextValue);
	}

	return (
		<FieldFrame name={name} label={label} isRequired={isRequired} error={fieldState.error}>
			<PickerButton
				label={label}
				icon={icon}
				text={field.value && formatValue(field.value)}
				placeholder={placeholder}
				hasError={fieldState.invalid}
				onPress={() => setIsOpen(true)}
				onClear={isClearable ? () => chooseValue(null) : undefined}
			/>
			{isOpen &&
				renderSheet({ value: field.value, chooseValue, closeSheet: () => setIsOpen(false) })}
		</FieldFrame>
	);
}
