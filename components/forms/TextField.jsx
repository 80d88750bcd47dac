import FieldFrame from '@/components/forms/FieldFrame';
import { Input } from '@/components/ui/input';
import { useController, useFormContext } from 'react-hook-form';

/**
 * With `nextFieldName`, the return key moves on to that field. `dependentNames` are the fields
 * whose errors depend on this one.
 */
export default function TextField({
	name,
	label,
	isRequired,
	hint,
	nextFieldName,
	dependentNames,
	...inputProps
}) {
	const { setFocus } = useFormContext();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ name, rules: { deps: dependentNames } });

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
