import { createToothNumbersColumn, parseToothNumbers } from '@/database/dentalRecords';
import { writeRecordChange } from '@/database/settings';
import { createPlaceholders, createSelectList, updateFields } from '@/database/statements';
import { TEETH, TREATMENTS } from '@/database/tables';

/**
 * Converts a row of the teeth table to a record.
 * @param {object} row
 * @returns {object}
 */
export function toTooth(row) {
	return { ...row, isMissing: row.isMissing === 1 };
}

/**
 * Lists the 32 teeth in Universal order. A cancelled treatment is in neither count.
 * @param {object} database
 * @returns {Promise<object[]>} Teeth with `pendingCount` and `completedCount`.
 */
export async function listTeeth(database) {
	// Most treatments are completed, and subtracting the others avoids a lookup for each of them.
	const rows = await database.read((connection) =>
		connection.getAllAsync(
			`SELECT ${createSelectList(TEETH)}, coalesce(pending_count, 0) AS pendingCount,
				(SELECT count(*) FROM treatment_teeth WHERE treatment_teeth.tooth_number = number)
					- coalesce(uncompleted_count, 0) AS completedCount
			FROM teeth LEFT JOIN (
				SELECT tooth_number, count(*) AS uncompleted_count,
					count(*) FILTER (WHERE status = 'pending') AS pending_count
				FROM treatments CROSS JOIN treatment_teeth ON treatment_id = treatments.id
				WHERE status != 'completed' GROUP BY tooth_number
			) ON tooth_number = number
			ORDER BY number`,
			[],
		),
	);
	return rows.map(toTooth);
}

/**
 * Summarizes the completed treatments from which the chart derives its marks.
 * @param {object} database
 * @returns {Promise<{ lastDates: object[], bridges: number[][] }>} `lastDates` has one
 * `{ toothNumber, procedureType, lastCompletedDate }` for each tooth and type; `bridges` has the
 * distinct tooth sets of the bridges.
 */
export function listRestorations(database) {
	return database.read(async (connection) => {
		const lastDates = await connection.getAllAsync(
			`SELECT tooth_number AS toothNumber, procedure_type AS procedureType,
				max(completed_date) AS lastCompletedDate
			FROM treatments JOIN treatment_teeth ON treatment_id = treatments.id
			WHERE status = 'completed'
				AND procedure_type IN ('crown', 'root_canal', 'implant', 'bridge')
			GROUP BY tooth_number, procedure_type ORDER BY tooth_number, procedure_type`,
			[],
		);
		const bridgeRows = await connection.getAllAsync(
			`SELECT DISTINCT ${createToothNumbersColumn(TREATMENTS)} FROM treatments
			WHERE status = 'completed' AND procedure_type = 'bridge'`,
			[],
		);
		const bridges = bridgeRows
			.map((row) => parseToothNumbers(row).toothNumbers)
			.filter((toothNumbers) => toothNumbers.length > 0);
		return { lastDates, bridges };
	});
}

/**
 * Updates the given fields of a tooth. Setting `isMissing` to false clears `missingSince`.
 * @param {object} database
 * @param {number} toothNumber
 * @param {{ isMissing?: boolean, missingSince?: string | null, note?: string | null }} changes
 */
export async function updateTooth(database, toothNumber, changes) {
	const allChanges = changes.isMissing === false ? { ...changes, missingSince: null } : changes;
	await writeRecordChange(database, (connection) =>
		updateFields(connection, TEETH, allChanges, { sql: 'number = ?', params: [toothNumber] }),
	);
}

/**
 * Marks teeth as missing. A tooth that is already missing since a known date keeps that date.
 * @param {object} database
 * @param {number[]} toothNumbers
 * @param {string | null} missingSince
 */
export async function markTeethMissing(database, toothNumbers, missingSince) {
	await writeRecordChange(database, (connection) =>
		connection.runAsync(
			`UPDATE teeth SET is_missing = 1, missing_since = ?
			WHERE number IN ${createPlaceholders(toothNumbers)}
				AND (is_missing = 0 OR missing_since IS NULL)`,
			[missingSince ?? null, ...toothNumbers],
		),
	);
}
