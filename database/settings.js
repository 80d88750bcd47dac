import { createSelectList, updateFields } from '@/database/statements';

const SETTINGS = {
	name: 'settings',
	fields: ['lockEnabled', 'lastBackupAt', 'backupNeededSince', 'appearance', 'toothNotation'],
};

/**
 * Reads the device's settings.
 * @param {object} database
 * @returns {Promise<object>} `backupNeededSince` is the time of the oldest record change that
 * no confirmed backup holds, or null.
 */
export async function getSettings(database) {
	const row = await database.read((connection) =>
		connection.getFirstAsync(`SELECT ${createSelectList(SETTINGS)} FROM settings`, []),
	);
	return { ...row, lockEnabled: row.lockEnabled === 1 };
}

/**
 * Updates the given settings and keeps the others.
 * @param {object} database
 * @param {{ lockEnabled?: boolean, appearance?: string, toothNotation?: string }} changes
 */
export async function updateSettings(database, changes) {
	await database.write((connection) =>
		updateFields(connection, SETTINGS, changes, { sql: 'id = 1', params: [] }),
	);
}

/**
 * Records a confirmed backup. A change made after its snapshot stays unsaved, dated from the
 * snapshot.
 * @param {object} database
 * @param {{ snapshotAt: string }} backup The `createdAt` of the snapshot that the backup holds.
 */
export async function recordBackup(database, { snapshotAt }) {
	await database.write((connection) =>
		connection.runAsync(
			`UPDATE settings SET
				last_backup_at = ?1,
				backup_needed_since =
					CASE WHEN last_change_at > ?1 THEN max(backup_needed_since, ?1) END`,
			[snapshotAt],
		),
	);
}

/**
 * Runs a transaction that changes records, and notes that no backup holds the change.
 * @param {object} database
 * @param {(connection: object, timestamp: string) => Promise<T>} task
 * @returns {Promise<T>}
 * @template T
 */
export function writeRecordChange(database, task) {
	return database.write(async (connection) => {
		const timestamp = database.getTimestamp();
		const result = await task(connection, timestamp);
		await connection.runAsync(
			`UPDATE settings SET
				last_change_at = ?1,
				backup_needed_since = coalesce(backup_needed_since, ?1)`,
			[timestamp],
		);
		return result;
	});
}

/**
 * Forgets the unsaved changes, inside a transaction that discards the changed records.
 * @param {object} connection
 */
export async function clearBackupNeeded(connection) {
	await connection.runAsync('UPDATE settings SET backup_needed_since = NULL', []);
}
