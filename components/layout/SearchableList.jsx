import QueryContent from '@/components/layout/QueryContent';
import RecordList from '@/components/layout/RecordList';
import { EmptyState } from '@/components/ui/empty-state';
import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';

/**
 * A tab's paged list with its loading, error, empty and no-results states. `searchField` is from
 * useSearch; `buildItems` turns the loaded records into RecordList items.
 */
export default function SearchableList({ query, searchField, buildItems, renderItem, emptyState }) {
	const noResultsState = (
		<EmptyState
			icon="search"
			title="No results"
			message="Try another word, a provider, or a tooth’s name or number."
			actionLabel="Show all"
			onAction={() => searchField.setText('')}
		/>
	);

	function renderRecords(records) {
		if (records.length > 0) {
			return (
				<RecordList
					items={buildItems(records)}
					renderItem={renderItem}
					pagedQuery={query}
					searchText={searchField.text}
					bottomPadding={ADD_BUTTON_CLEARANCE}
				/>
			);
		}
		// Empty placeholder data is the previous search's, and does not mean that there are no records.
		return searchField.search || query.isPlaceholderData ? noResultsState : emptyState;
	}

	return <QueryContent queries={[query]}>{renderRecords}</QueryContent>;
}
