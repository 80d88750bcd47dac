import { LIST_PAGE_SIZE } from '@/constants/limits';

/** A page query reads one extra row, which shows whether another page follows. */
export const PAGE_ROW_LIMIT = LIST_PAGE_SIZE + 1;

/**
 * Reads one page of an ordered query.
 * @param {object} database
 * @param {{ sql: string, params: unknown[] }} query A SELECT with a total order and no LIMIT.
 * @param {number} offset The number of rows to skip.
 * @param {(row: object) => object} [convertRow]
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export async function readPage(database, query, offset, convertRow = (row) => row) {
	const rows = await database.read((connection) =>
		connection.getAllAsync(`${query.sql} LIMIT ${PAGE_ROW_LIMIT} OFFSET ?`, [
			...query.params,
			offset,
		]),
	);
	return {
		items: rows.slice(0, LIST_PAGE_SIZE).map(convertRow),
		nextOffset: rows.length > LIST_PAGE_SIZE ? offset + LIST_PAGE_SIZE : null,
	};
}
