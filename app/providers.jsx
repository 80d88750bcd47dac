import QueryContent from '@/components/layout/QueryContent';
import ReadableColumn from '@/components/layout/ReadableColumn';
import RecordList from '@/components/layout/RecordList';
import Screen from '@/components/layout/Screen';
import ProviderRow from '@/components/providers/ProviderRow';
import { AddButton } from '@/components/ui/add-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useProviders } from '@/hooks/useProviders';
import { buildRecordItems } from '@/lib/listSections';
import { getRecordHref } from '@/lib/routes';
import { router } from 'expo-router';

function openProvider(id) {
	router.navigate(getRecordHref('provider', id));
}

function renderProviders(providers) {
	if (providers.length === 0) {
		return (
			<EmptyState
				icon="users"
				title="No providers yet"
				message="Add your dentist and specialists once, then choose them in any record."
				actionLabel="Add provider"
				onAction={() => openProvider(NEW_RECORD_ID)}
			/>
		);
	}
	return (
		<>
			<RecordList
				items={buildRecordItems(providers, 'provider')}
				renderItem={({ record }) => <ProviderRow provider={record} onSelect={openProvider} />}
				bottomPadding={ADD_BUTTON_CLEARANCE}
			/>
			<AddButton label="Add provider" onPress={() => openProvider(NEW_RECORD_ID)} />
		</>
	);
}

export default function ProvidersRoute() {
	const query = useProviders();

	return (
		<Screen title="Providers" onBack={() => router.back()}>
			<ReadableColumn>
				<QueryContent queries={[query]}>{renderProviders}</QueryContent>
			</ReadableColumn>
		</Screen>
	);
}
