import { EmptyState } from '@/components/ui/empty-state';

export default function EmptyHistory({ onAdd }) {
	return (
		<EmptyState
			icon="clock"
			title="No history yet"
			message="Completed treatments appear here. For old work, the year alone is enough."
			actionLabel="Record a treatment"
			onAction={onAdd}
		/>
	);
}
