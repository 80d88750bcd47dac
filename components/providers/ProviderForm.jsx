import DeleteButton from '@/components/forms/DeleteButton';
import FormScreen from '@/components/forms/FormScreen';
import TextField from '@/components/forms/TextField';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSaveProvider } from '@/hooks/useProviders';
import { formatCount } from '@/lib/text';
import { providerSchema, toProviderFormValues } from '@/schemas/provider';

/** Edits `provider`, or creates one when it has no `id`. */
export default function ProviderForm({ provider, reservedId, deletion }) {
	const form = useDraftForm(providerSchema, toProviderFormValues(provider));
	const { mutateAsync: saveProvider } = useSaveProvider();
	const isInUse = provider.usageCount > 0;

	return (
		<FormScreen
			title={provider.id ? 'Edit provider' : 'New provider'}
			form={form}
			onSave={(values) => saveProvider({ ...values, id: provider.id ?? reservedId })}
		>
			<TextField
				name="name"
				label="Name"
				isRequired
				autoCapitalize="words"
				autoCorrect={false}
				nextFieldName="practice"
			/>
			<TextField
				name="practice"
				label="Practice"
				autoCapitalize="words"
				nextFieldName="specialty"
			/>
			<TextField name="specialty" label="Specialty" nextFieldName="phone" />
			<TextField name="phone" label="Phone" inputMode="tel" />
			<TextField name="notes" label="Notes" multiline />
			{provider.id && (
				<DeleteButton
					noun="provider"
					recordName={provider.name}
					record={provider}
					deletion={deletion}
					disabled={isInUse}
				/>
			)}
			{isInUse && (
				<Text variant="secondary" className="-mt-2 text-center">
					Used by {formatCount(provider.usageCount, 'record')}, so it cannot be deleted.
				</Text>
			)}
		</FormScreen>
	);
}
