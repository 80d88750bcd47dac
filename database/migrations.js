import { runTransaction } from '@/database/queue';
import { SCHEMA_VERSION_1 } from '@/database/schemaVersion1';

/** The migration at index N upgrades `PRAGMA user_version` from N to N + 1. Only append. */
const MIGRATIONS = [SCHEMA_VERSION_1];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * Applies the outstanding migrations, each in its own transaction.
 * @param {object} connection
 * @returns {Promise<void>} Rejects with code `DATABASE_TOO_NEW`, having written nothing, if a
 * later version of the app created the database.
 */
export async function migrateDatabase(connection) {
	const { user_version: userVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
	if (userVersion > SCHEMA_VERSION) {
		const message = `user_version must be at most ${SCHEMA_VERSION}, received ${userVersion}`;
		throw Object.assign(new Error(message), { code: 'DATABASE_TOO_NEW' });
	}
	for (let version = userVersion; version < SCHEMA_VERSION; version += 1) {
		await runTransaction(connection, () =>
			connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
		);
	}
}
