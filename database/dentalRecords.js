// A dental record is a treatment or a referral: a row with providers, tooth links and photos.
// In this module, `table` is TREATMENTS or REFERRALS.
import { deleteUnreferencedPhotoFiles } from '@/database/photoFiles';
import { writeRecordChange } from '@/database/settings';
import {
	createPlaceholders,
	createSelectList,
	insertRecords,
	toColumnName,
	upsertRecord,
} from '@/database/statements';
import { PHOTOS } from '@/database/tables';

/**
 * Creates the `toothNumbers` column of a query on `table`, as JSON for parseToothNumbers.
 * @param {object} table
 * @returns {string}
 */
export function createToothNumbersColumn(table) {
	return `(
		SELECT json_group_array(tooth_number ORDER BY tooth_number) FROM ${table.toothTable.name}
		WHERE ${toColumnName(table.foreignKey)} = ${table.name}.id
	) AS toothNumbers`;
}

/**
 * Converts a row's `toothNumbers` column to an array.
 * @param {{ toothNumbers: string }} row
 * @returns {object}
 */
export function parseToothNumbers(row) {
	return { ...row, toothNumbers: JSON.parse(row.toothNumbers) };
}

/**
 * Creates a column with the name of the provider that another column refers to.
 * @param {string} idColumn
 * @param {string} alias
 * @returns {string}
 */
export function createProviderNameColumn(idColumn, alias) {
	return `(SELECT name FROM providers WHERE providers.id = ${idColumn}) AS ${alias}`;
}

/**
 * Creates a SELECT list of a table's fields, `toothNumbers` and `photoCount`.
 * @param {object} table
 * @returns {string}
 */
export function createDentalRecordColumns(table) {
	return `${createSelectList(table)}, ${createToothNumbersColumn(table)}, (
		SELECT count(*) FROM photos WHERE ${toColumnName(table.foreignKey)} = ${table.name}.id
	) AS photoCount`;
}

/**
 * Reads a record with its `photos`, in the order that they were added.
 * @param {object} database
 * @param {object} table
 * @param {string} columns The SELECT list.
 * @param {string} id
 * @returns {Promise<object | null>}
 */
export function getDentalRecord(database, table, columns, id) {
	return database.read(async (connection) => {
		const row = await connection.getFirstAsync(
			`SELECT ${columns} FROM ${table.name} WHERE id = ?`,
			[id],
		);
		if (row === null) return null;
		const photos = await connection.getAllAsync(
			`SELECT ${createSelectList(PHOTOS)} FROM photos
			WHERE ${toColumnName(table.foreignKey)} = ? ORDER BY sequence_number`,
			[id],
		);
		return { ...parseToothNumbers(row), photos };
	});
}

async function deletePhotoRows(connection, table, id, retainedPhotoIds) {
	const condition = `${toColumnName(table.foreignKey)} = ?
		AND id NOT IN ${createPlaceholders(retainedPhotoIds)}`;
	const params = [id, ...retainedPhotoIds];
	const rows = await connection.getAllAsync(
		`SELECT file_name AS fileName FROM photos WHERE ${condition}`,
		params,
	);
	if (rows.length > 0) await connection.runAsync(`DELETE FROM photos WHERE ${condition}`, params);
	return rows.map(({ fileName }) => fileName);
}

async function replaceToothLinks(connection, { toothTable, foreignKey }, id, toothNumbers) {
	await connection.runAsync(
		`DELETE FROM ${toothTable.name} WHERE ${toColumnName(foreignKey)} = ?`,
		[id],
	);
	const links = toothNumbers.map((toothNumber) => ({ [foreignKey]: id, toothNumber }));
	await insertRecords(connection, toothTable, links);
}

// A provider can be deleted, or replaced by a restore, while a draft names it.
async function clearDeletedProviders(connection, { providerFields }, record) {
	const providerIds = providerFields.map((field) => record[field] ?? null);
	const rows = await connection.getAllAsync(
		`SELECT id FROM providers WHERE id IN ${createPlaceholders(providerIds)}`,
		providerIds,
	);
	const deletedFields = providerFields.filter(
		(field) => !rows.some(({ id }) => id === record[field]),
	);
	return { ...record, ...Object.fromEntries(deletedFields.map((field) => [field, null])) };
}

/**
 * Updates the record with the given `id`, or inserts one if there is none. The files of the photos
 * that `record.photos` no longer lists are deleted after the commit. A provider that no longer
 * exists is stored as null, which fails for a referral's specialist.
 * @param {object} database
 * @param {object} table
 * @param {object} record The table's fields, `toothNumbers` and `photos`.
 * @returns {Promise<string>} The id.
 */
export async function saveDentalRecord(database, table, record) {
	const { toothNumbers = [], photos = [] } = record;
	const id = record.id ?? database.createId();
	const removedFileNames = await writeRecordChange(database, async (connection, timestamp) => {
		const fields = await clearDeletedProviders(connection, table, record);
		await upsertRecord(connection, table, { ...fields, id }, timestamp);
		await replaceToothLinks(connection, table, id, toothNumbers);
		const photoRecords = photos.map((photo) => ({
			...photo,
			[table.foreignKey]: id,
			createdAt: timestamp,
		}));
		await insertRecords(connection, PHOTOS, photoRecords, 'ON CONFLICT (id) DO NOTHING');
		const photoIds = photos.map((photo) => photo.id);
		return deletePhotoRows(connection, table, id, photoIds);
	});
	await deleteUnreferencedPhotoFiles(database, removedFileNames);
	return id;
}

/**
 * Deletes a record with its tooth links and photos. The files are deleted after the commit.
 * @param {object} database
 * @param {object} table
 * @param {string} id
 */
export async function deleteDentalRecord(database, table, id) {
	const removedFileNames = await writeRecordChange(database, async (connection) => {
		const fileNames = await deletePhotoRows(connection, table, id, []);
		await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
		return fileNames;
	});
	await deleteUnreferencedPhotoFiles(database, removedFileNames);
}
