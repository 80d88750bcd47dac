import SearchableList from '@/components/layout/SearchableList';
import EmptyHistory from '@/components/treatments/EmptyHistory';
import TimelineRow from '@/components/treatments/TimelineRow';
import { SectionHeading } from '@/components/ui/section';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useHistoryByTooth } from '@/hooks/useTreatments';
import { buildSectionItems } from '@/lib/listSections';
import { formatToothTitle } from '@/lib/toothNotation';

function buildToothItems(treatments) {
	return buildSectionItems(treatments, 'timeline', (treatment) => treatment.groupToothNumber);
}

export default function HistoryByToothList({ searchField, selectedId, onSelect, onAdd }) {
	const notation = useToothNotation();
	const query = useHistoryByTooth({ search: searchField.search });

	function renderItem({ type, group: toothNumber, record, isFirst, isLast }) {
		if (type === 'heading') {
			const title = toothNumber === null ? 'Whole mouth' : formatToothTitle(toothNumber, notation);
			return <SectionHeading title={title} />;
		}
		return (
			<TimelineRow
				treatment={record}
				isFirst={isFirst}
				isLast={isLast}
				isSelected={record.id === selectedId}
				onSelect={onSelect}
			/>
		);
	}

	return (
		<SearchableList
			query={query}
			searchField={searchField}
			buildItems={buildToothItems}
			renderItem={renderItem}
			emptyState={<EmptyHistory onAdd={onAdd} />}
		/>
	);
}
