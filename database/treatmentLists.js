import { parseToothNumbers } from '@/database/dentalRecords';
import { createListCondition } from '@/database/filters';
import { PAGE_ROW_LIMIT, readPage } from '@/database/pages';
import { TREATMENTS } from '@/database/tables';
import { TREATMENT_COLUMNS } from '@/database/treatments';

// SQLite uses a partial index only for a query that repeats its condition and expressions.
export const PENDING = {
	condition: "status = 'pending'",
	order: 'scheduled_date IS NULL, scheduled_date, scheduled_time, created_at, treatments.rowid',
};
const HISTORY = {
	condition: "status != 'pending'",
	order: 'history_date DESC, created_at DESC, treatments.rowid DESC',
};
export const COMPLETED = { ...HISTORY, condition: `${HISTORY.condition} AND status = 'completed'` };

function listTreatments(database, list, { offset = 0, ...filter }) {
	const condition = createListCondition(TREATMENTS, filter);
	const sql = `
		SELECT ${TREATMENT_COLUMNS} FROM treatments
		WHERE ${list.condition} AND ${condition.sql}
		ORDER BY ${list.order}`;
	return readPage(database, { sql, params: condition.params }, offset, parseToothNumbers);
}

/**
 * Lists pending treatments, soonest first and undated last.
 * @param {object} database
 * @param {{ search?: object, toothNumber?: number, offset?: number }} [options]
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listPendingTreatments(database, options = {}) {
	return listTreatments(database, PENDING, options);
}

/**
 * Lists completed and cancelled treatments by `historyDate`, newest first.
 * @param {object} database
 * @param {{ search?: object, toothNumber?: number, offset?: number }} [options]
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listTreatmentHistory(database, options = {}) {
	return listTreatments(database, HISTORY, options);
}

/**
 * Lists completed treatments, newest first.
 * @param {object} database
 * @param {{ toothNumber?: number, offset?: number }} options
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listCompletedTreatments(database, options) {
	return listTreatments(database, COMPLETED, options);
}

/**
 * Lists the history grouped by tooth, newest first in a group. A treatment appears once for each
 * of its teeth. Whole-mouth work is the last group, with a null `groupToothNumber`.
 * @param {object} database
 * @param {{ search?: object, offset?: number }} [options]
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listHistoryByTooth(database, { search, offset = 0 } = {}) {
	const condition = createListCondition(TREATMENTS, { search });
	// CROSS JOIN fixes the join order, so SQLite sorts one tooth at a time and stops at the end of
	// the page. A single LEFT JOIN would sort the whole history.
	const sql = `
		WITH tooth_entries AS (
			SELECT treatments.rowid AS treatment_rowid, tooth_number AS group_tooth_number
			FROM teeth
			CROSS JOIN treatment_teeth ON tooth_number = teeth.number
			CROSS JOIN treatments ON treatments.id = treatment_id
			WHERE ${HISTORY.condition} AND ${condition.sql}
			ORDER BY teeth.number, ${HISTORY.order} LIMIT ?
		), whole_mouth_entries AS (
			SELECT rowid, NULL FROM treatments
			WHERE ${HISTORY.condition} AND ${condition.sql}
				AND NOT EXISTS (SELECT 1 FROM treatment_teeth WHERE treatment_id = treatments.id)
			ORDER BY ${HISTORY.order} LIMIT ? - (SELECT count(*) FROM tooth_entries)
		)
		SELECT ${TREATMENT_COLUMNS}, group_tooth_number AS groupToothNumber
		FROM (SELECT * FROM tooth_entries UNION ALL SELECT * FROM whole_mouth_entries)
		CROSS JOIN treatments ON treatments.rowid = treatment_rowid
		ORDER BY group_tooth_number NULLS LAST, ${HISTORY.order}`;
	const branchParams = [...condition.params, offset + PAGE_ROW_LIMIT];
	const params = [...branchParams, ...branchParams];
	return readPage(database, { sql, params }, offset, parseToothNumbers);
}

/**
 * Counts all, pending and overdue treatments.
 * @param {object} database
 * @param {string} today `YYYY-MM-DD`.
 * @returns {Promise<{ totalCount: number, pendingCount: number, overdueCount: number }>}
 */
export function countTreatments(database, today) {
	return database.read((connection) =>
		connection.getFirstAsync(
			`SELECT (SELECT count(*) FROM treatments) AS totalCount, count(*) AS pendingCount,
				count(*) FILTER (WHERE scheduled_date < ?) AS overdueCount
			FROM treatments WHERE ${PENDING.condition}`,
			[today],
		),
	);
}

/**
 * Tests whether a cleaning is pending.
 * @param {object} database
 * @returns {Promise<boolean>}
 */
export async function hasPendingCleaning(database) {
	const row = await database.read((connection) =>
		connection.getFirstAsync(
			`SELECT 1 FROM treatments WHERE ${PENDING.condition} AND procedure_type = 'cleaning'`,
			[],
		),
	);
	return row !== null;
}
