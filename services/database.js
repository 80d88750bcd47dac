import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'dentary.db';

/**
 * Creates the adapter over expo-sqlite.
 * @returns {{ open: () => Promise<import('expo-sqlite').SQLiteDatabase> }}
 */
export function createDatabaseService() {
	return {
		// The default shares one native connection among all callers, so after a remount two queues
		// could interleave their statements in one transaction.
		open: () => openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }),
	};
}
