import { Text } from '@/components/ui/text';
import { useFormScreen } from '@/context/FormScreenContext';
import { View } from 'react-native';

/** A field's label, control, and error or hint. */
export default function FieldFrame({ name, label, isRequired, error, hint, children }) {
	const { registerFieldView } = useFormScreen();

	return (
		<View ref={(view) => registerFieldView(name, view)} collapsable={false} className="gap-1.5">
			<Text variant="label" aria-label={isRequired ? `${label}, required` : undefined}>
				{label}
				{isRequired && <Text variant="error"> *</Text>}
			</Text>
			{children}
			{error && <Text variant="error">{error.message}</Text>}
			{!error && Boolean(hint) && <Text variant="secondary">{hint}</Text>}
		</View>
	);
}
