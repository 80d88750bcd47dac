import SearchableList from '@/components/layout/SearchableList';
import EmptyHistory from '@/components/treatments/EmptyHistory';
import TreatmentRow from '@/components/treatments/TreatmentRow';
import { SectionHeading } from '@/components/ui/section';
import { useTreatmentHistory } from '@/hooks/useTreatments';
import { toDatePrecision } from '@/lib/calendarDates';
import { buildSectionItems } from '@/lib/listSections';

function buildYearItems(treatments) {
	const getYear = ({ historyDate }) => toDatePrecision(historyDate, 'year');
	return buildSectionItems(treatments, 'treatment', getYear);
}

export default function HistoryByDateList({ searchField, selectedId, onSelect, onAdd }) {
	const query = useTreatmentHistory({ search: searchField.search });

	function renderItem({ type, group, record }) {
		if (type === 'heading') return <SectionHeading title={group} />;
		return (
			<TreatmentRow treatment={record} isSelected={record.id === selectedId} onSelect={onSelect} />
		);
	}

	return (
		<SearchableList
			query={query}
			searchField={searchField}
			buildItems={buildYearItems}
			renderItem={renderItem}
			emptyState={<EmptyHistory onAdd={onAdd} />}
		/>
	);
}
