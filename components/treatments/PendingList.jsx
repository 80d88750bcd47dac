import SearchableList from '@/components/layout/SearchableList';
import CompletionSheet from '@/components/treatments/CompletionSheet';
import TreatmentRow from '@/components/treatments/TreatmentRow';
import { EmptyState } from '@/components/ui/empty-state';
import { usePendingTreatments } from '@/hooks/useTreatments';
import { buildRecordItems } from '@/lib/listSections';
import { useState } from 'react';

export default function PendingList({ searchField, selectedId, onSelect, onAdd }) {
	const query = usePendingTreatments({ search: searchField.search });
	const [completingTreatment, setCompletingTreatment] = useState(null);

	return (
		<>
			<SearchableList
				query={query}
				searchField={searchField}
				buildItems={(treatments) => buildRecordItems(treatments, 'pending')}
				renderItem={({ record }) => (
					<TreatmentRow
						treatment={record}
						isSelected={record.id === selectedId}
						onSelect={onSelect}
						onComplete={setCompletingTreatment}
					/>
				)}
				emptyState={
					<EmptyState
						icon="check-circle"
						title="Nothing pending"
						message="When your dentist plans some work, add it here to keep track of it."
						actionLabel="Plan a treatment"
						onAction={onAdd}
					/>
				}
			/>
			{completingTreatment && (
				<CompletionSheet
					treatment={completingTreatment}
					onClose={() => setCompletingTreatment(null)}
				/>
			)}
		</>
	);
}
