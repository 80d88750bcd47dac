import { NEW_RECORD_ID } from '@/constants/routes';
import { useDatabase } from '@/context/DatabaseContext';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

/**
 * Runs a repository read.
 * @param {string} queryName Unique to the read.
 * @param {(database: object, argument: any) => Promise<any>} read
 * @param {any} [argument] Passed to `read`, and part of the query key.
 * @param {object} [options] Further TanStack Query options.
 */
export function useDatabaseQuery(queryName, read, argument, options) {
	const database = useDatabase();
	return useQuery({
		queryKey: [queryName, argument],
		queryFn: () => read(database, argument),
		...options,
	});
}

/**
 * Reads the record that a form edits. `data` is null for a deleted record, and at once an empty
 * object for NEW_RECORD_ID.
 * @param {string} queryName Unique to the entity.
 * @param {(database: object, id: string) => Promise<object | null>} readRecord
 * @param {string} id
 */
export function useRecordQuery(queryName, readRecord, id) {
	const options = id === NEW_RECORD_ID ? { enabled: false, initialData: {} } : {};
	return useDatabaseQuery(queryName, readRecord, id, options);
}

function flattenPages({ pages }) {
	return pages.flatMap((page) => page.items);
}

/**
 * Runs a paged repository read; `data` is the items of all loaded pages. The previous items stay
 * visible while a changed filter loads, so that typing a search does not flash a skeleton.
 * @param {string} queryName Unique to the read.
 * @param {(database: object, filter: object) => Promise<{ items: any[], nextOffset: ?number }>} readPage
 * @param {object} filter Passed to `readPage` with the page's `offset`.
 */
export function usePagedDatabaseQuery(queryName, readPage, filter) {
	const database = useDatabase();
	return useInfiniteQuery({
		queryKey: [queryName, filter],
		queryFn: ({ pageParam }) => readPage(database, { ...filter, offset: pageParam }),
		initialPageParam: 0,
		getNextPageParam: (page) => page.nextOffset,
		select: flattenPages,
		placeholderData: keepPreviousData,
	});
}
