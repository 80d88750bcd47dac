import FieldFrame from '@/components/forms/FieldFrame';
import { Input } from '@/components/ui/input';
import { useController, useFormContext } from 'react-hook-form';

/** With `nextFieldName`, the return key moves on to that field. */
export default function TextField({ name, label, isRequired, hint, nextFieldName, ...inputProps }) {
	const { setFocus } = useFormContext();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ name });

	const returnKeyProps = nextFieldName
		? {
				enterKeyHint: 'next',
				submitBehavior: 'submit',
				onSubmitEditing: () => setFocus(nextFieldName),
			}
		: { enterKeyHint: inputProps.multiline ? 'enter' : 'done' };

	return (
		<FieldFrame name={name} label={label} isRequired={isRequired} error={error} hint={hint}>
			<Input
				ref={ref}
				aria-label={label}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
				hasError={Boolean(error)}
				placeholder={isRequired ? undefined : 'Optional'}
				{...returnKeyProps}
				{...inputProps}
			/>
		</FieldFrame>
	);
}
