import {
	createDentalRecordColumns,
	createProviderNameColumn,
	deleteDentalRecord,
	getDentalRecord,
	saveDentalRecord,
} from '@/database/dentalRecords';
import { writeRecordChange } from '@/database/settings';
import { TREATMENTS } from '@/database/tables';

/** A treatment's fields, `toothNumbers`, `photoCount`, `providerName` and `historyDate`. */
export const TREATMENT_COLUMNS = `${createDentalRecordColumns(TREATMENTS)},
	${createProviderNameColumn('provider_id', 'providerName')},
	treatments.history_date AS historyDate`;

/**
 * Reads a treatment with its `photos`.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export function getTreatment(database, id) {
	return getDentalRecord(database, TREATMENTS, TREATMENT_COLUMNS, id);
}

/**
 * Updates the treatment with the given `id`, or inserts one if there is none.
 * @param {object} database
 * @param {object} treatment The output of the treatment schema, with an optional `id`.
 * @returns {Promise<string>} The id.
 */
export function saveTreatment(database, treatment) {
	return saveDentalRecord(database, TREATMENTS, treatment);
}

/**
 * Marks a treatment as completed.
 * @param {object} database
 * @param {string} id
 * @param {string} completedDate `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @returns {Promise<void>} Rejects if no treatment has the id.
 */
export function completeTreatment(database, id, completedDate) {
	return writeRecordChange(database, async (connection, timestamp) => {
		const { changes } = await connection.runAsync(
			`UPDATE treatments
			SET status = 'completed', completed_date = ?1, history_date = ?1, updated_at = ?2
			WHERE id = ?3`,
			[completedDate, timestamp, id],
		);
		if (changes === 0) throw new RangeError(`id must identify a treatment, received ${id}`);
	});
}

/**
 * Deletes a treatment with its tooth links, photos and photo files.
 * @param {object} database
 * @param {string} id
 * @returns {Promise<void>}
 */
export function deleteTreatment(database, id) {
	return deleteDentalRecord(database, TREATMENTS, id);
}
