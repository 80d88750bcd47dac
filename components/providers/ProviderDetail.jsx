import RecordLoader from '@/components/forms/RecordLoader';
import ProviderForm from '@/components/providers/ProviderForm';
import { useDeleteProvider, useProvider } from '@/hooks/useProviders';

/** `defaults.reservedId` is the id to give a new provider, for the picker that asked for it. */
export default function ProviderDetail({ id, defaults }) {
	const query = useProvider(id);
	const deletion = useDeleteProvider();

	return (
		<RecordLoader title="Provider" query={query} deletion={deletion}>
			{(provider) => (
				<ProviderForm provider={provider} reservedId={defaults.reservedId} deletion={deletion} />
			)}
		</RecordLoader>
	);
}
