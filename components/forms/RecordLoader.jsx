import FormFrame from '@/components/forms/FormFrame';
import QueryContent from '@/components/layout/QueryContent';
import { EmptyState } from '@/components/ui/empty-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { useDetailHost } from '@/context/DetailHostContext';

/**
 * Renders `children(record)` once `query` has the record, else the loading, error or not-found state.
 * After `deletion` has started, the form keeps its record, so that it does not flash "not found"
 * while it closes.
 */
export default function RecordLoader({ title, query, deletion, children }) {
	const { closeDetail } = useDetailHost();
	const record = query.data ?? deletion?.variables;

	if (record) return children(record);
	return (
		<FormFrame title={title}>
			<QueryContent queries={[query]} skeleton={<FormSkeleton />}>
				{() => (
					<EmptyState
						icon="help-circle"
						title={`${title} not found`}
						message="It may have been deleted, or replaced by a restore."
						actionLabel="Go back"
						onAction={closeDetail}
					/>
				)}
			</QueryContent>
		</FormFrame>
	);
}
