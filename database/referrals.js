import {
	createDentalRecordColumns,
	createProviderNameColumn,
	deleteDentalRecord,
	getDentalRecord,
	parseToothNumbers,
	saveDentalRecord,
} from '@/database/dentalRecords';
import { createListCondition } from '@/database/filters';
import { readPage } from '@/database/pages';
import { REFERRALS } from '@/database/tables';

/** A referral's fields, `toothNumbers`, `photoCount` and the names of its two providers. */
export const REFERRAL_COLUMNS = `${createDentalRecordColumns(REFERRALS)},
	${createProviderNameColumn('specialist_id', 'specialistName')},
	${createProviderNameColumn('referring_provider_id', 'referringProviderName')}`;

/**
 * Reads a referral with its `photos`.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export function getReferral(database, id) {
	return getDentalRecord(database, REFERRALS, REFERRAL_COLUMNS, id);
}

/**
 * Updates the referral with the given `id`, or inserts one if there is none.
 * @param {object} database
 * @param {object} referral The output of referralSchema, with an optional `id`.
 * @returns {Promise<string>} The id.
 */
export function saveReferral(database, referral) {
	return saveDentalRecord(database, REFERRALS, referral);
}

/**
 * Deletes a referral with its tooth links, photos and photo files.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<void>}
 */
export function deleteReferral(database, id) {
	return deleteDentalRecord(database, REFERRALS, id);
}

/**
 * Lists referrals in the order of their categories, newest first in a category.
 * @param {object} database
 * @param {{ search?: object, toothNumber?: number, offset?: number }} [options]
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listReferrals(database, { offset = 0, ...filter } = {}) {
	const condition = createListCondition(REFERRALS, filter);
	const sql = `
		SELECT ${REFERRAL_COLUMNS} FROM referrals WHERE ${condition.sql}
		ORDER BY category_rank, referral_date DESC, created_at DESC, rowid DESC`;
	return readPage(database, { sql, params: condition.params }, offset, parseToothNumbers);
}

/**
 * Counts the referrals of each category.
 * @param {object} database
 * @param {{ search?: object }} [options]
 * @returns {Promise<Record<string, number>>} An empty category has no key.
 */
export async function countReferralsByCategory(database, { search } = {}) {
	const condition = createListCondition(REFERRALS, { search });
	const rows = await database.read((connection) =>
		connection.getAllAsync(
			`SELECT category, count(*) AS referralCount FROM referrals
			WHERE ${condition.sql} GROUP BY category_rank`,
			condition.params,
		),
	);
	return Object.fromEntries(rows.map(({ category, referralCount }) => [category, referralCount]));
}
