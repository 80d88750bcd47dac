import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

// How far beyond the visible area rows are rendered, in points.
const DRAW_DISTANCE = 200;

/**
 * A virtualised list of `items`, each with a `key` and a `type`. With `pagedQuery`, it loads the
 * next page as the end comes near. It returns to the top when `searchText` changes.
 */
export default function RecordList({
	items,
	renderItem,
	pagedQuery,
	searchText,
	bottomPadding = 24,
	...props
}) {
	const listRef = useRef(null);

	useEffect(() => {
		listRef.current.scrollToOffset({ offset: 0, animated: false });
	}, [searchText]);

	function loadNextPage() {
		if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) pagedQuery.fetchNextPage();
	}

	return (
		<FlashList
			ref={listRef}
			data={items}
			renderItem={({ item }) => renderItem(item)}
			keyExtractor={(item) => item.key}
			getItemType={(item) => item.type}
			onEndReached={loadNextPage}
			onEndReachedThreshold={1}
			drawDistance={DRAW_DISTANCE}
			// Anchoring would scroll a record that is saved at the top out of view.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
			{...props}
		/>
	);
}
