import { migrateDatabase } from '@/database/migrations';
import { createQueue } from '@/database/queue';

// secure_delete overwrites deleted records, which would otherwise stay readable in free pages.
const CONNECTION_PRAGMAS = `
	PRAGMA foreign_keys = ON;
	PRAGMA journal_mode = WAL;
	PRAGMA secure_delete = ON;`;

/**
 * Opens and migrates the database. A file that cannot be opened is left as it is.
 * @param {{ database: object, clock: object, ids: object, files: object }} services
 * @returns {Promise<object>} The first argument of every repository function. Rejects with code
 * `DATABASE_TOO_NEW` if a later version of the app created the file.
 */
export async function openDatabase({ database, clock, ids, files }) {
	const connection = await database.open();
	try {
		await connection.execAsync(CONNECTION_PRAGMAS);
		await migrateDatabase(connection);
	} catch (error) {
		await connection.closeAsync().catch(() => {});
		throw error;
	}
	return {
		...createQueue(connection),
		files,
		createId: () => ids.createId(),
		getTimestamp: () => clock.getNow().toISOString(),
	};
}
