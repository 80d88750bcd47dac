import { TOOTH_NUMBERS } from '@/constants/teeth';
import { deleteUnreferencedPhotoFiles, selectPhotoFileNames } from '@/database/photoFiles';
import { clearBackupNeeded } from '@/database/settings';
import { createSelectList, insertRecords } from '@/database/statements';
import {
	PHOTOS,
	PROVIDERS,
	REFERRAL_TEETH,
	REFERRALS,
	TEETH,
	TREATMENT_TEETH,
	TREATMENTS,
} from '@/database/tables';
import { toTooth } from '@/database/teeth';

// A table follows the tables that it refers to.
const SECTIONS = [
	{ key: 'teeth', table: TEETH, order: 'number' },
	{ key: 'providers', table: PROVIDERS, order: 'rowid' },
	{ key: 'treatments', table: TREATMENTS, order: 'rowid' },
	{ key: 'treatmentTeeth', table: TREATMENT_TEETH, order: 'treatment_id, tooth_number' },
	{ key: 'referrals', table: REFERRALS, order: 'rowid' },
	{ key: 'referralTeeth', table: REFERRAL_TEETH, order: 'referral_id, tooth_number' },
	{ key: 'photos', table: PHOTOS, order: 'sequence_number' },
];

/**
 * Reads every record. No write runs between the reads of two tables.
 * @param {object} database
 * @returns {Promise<object>} `createdAt`, and the arrays `teeth`, `providers`, `treatments`,
 * `treatmentTeeth`, `referrals`, `referralTeeth` and `photos`.
 */
export function readSnapshot(database) {
	return database.read(async (connection) => {
		const snapshot = { createdAt: database.getTimestamp() };
		for (const { key, table, order } of SECTIONS) {
			snapshot[key] = await connection.getAllAsync(
				`SELECT ${createSelectList(table)} FROM ${table.name} ORDER BY ${order}`,
				[],
			);
		}
		return { ...snapshot, teeth: snapshot.teeth.map(toTooth) };
	});
}

function addAbsentTeeth(teeth = []) {
	return TOOTH_NUMBERS.map(
		(number) => teeth.find((tooth) => tooth.number === number) ?? { number, isMissing: false },
	);
}

/**
 * Replaces every record in one transaction, then deletes the files of the replaced photos. The
 * settings are kept, but no unsaved change remains.
 * @param {object} database
 * @param {object} records The arrays of a snapshot. An absent array is empty, and an absent tooth
 * is healthy.
 */
export async function replaceAllRecords(database, records) {
	const allRecords = { ...records, teeth: addAbsentTeeth(records.teeth) };
	const previousFileNames = await database.write(async (connection) => {
		const fileNames = await selectPhotoFileNames(connection);
		for (const { table } of [...SECTIONS].reverse()) {
			await connection.runAsync(`DELETE FROM ${table.name}`, []);
		}
		for (const { key, table } of SECTIONS) {
			await insertRecords(connection, table, allRecords[key] ?? []);
		}
		await clearBackupNeeded(connection);
		return fileNames;
	});
	// The write-ahead log still holds the replaced records. A failure here must not fail the commit.
	await database
		.read((connection) => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'))
		.catch(() => {});
	await deleteUnreferencedPhotoFiles(database, previousFileNames);
}

/**
 * Deletes every record and photo file and resets the 32 teeth. The settings are kept.
 * @param {object} database
 * @returns {Promise<void>}
 */
export function eraseAllRecords(database) {
	return replaceAllRecords(database, {});
}

/**
 * Counts the records that the user created.
 * @param {object} database
 * @returns {Promise<{ providers: number, treatments: number, referrals: number, photos: number }>}
 */
export function countRecords(database) {
	const columns = [PROVIDERS, TREATMENTS, REFERRALS, PHOTOS].map(
		({ name }) => `(SELECT count(*) FROM ${name}) AS ${name}`,
	);
	return database.read((connection) => connection.getFirstAsync(`SELECT ${columns.join()}`, []));
}
