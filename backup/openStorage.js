import { deleteTemporaryFiles } from '@/backup/temporaryFiles';
import { openDatabase } from '@/database/openDatabase';
import { deleteOrphanedPhotoFiles } from '@/database/photoFiles';

/**
 * Opens the database, then deletes the files that a killed form, backup or restore left behind.
 * Call it only at launch.
 * @param {object} services
 * @returns {Promise<object>} The database.
 */
export async function openStorage(services) {
	const database = await openDatabase(services);
	await Promise.all([deleteOrphanedPhotoFiles(database), deleteTemporaryFiles(services.files)]);
	return database;
}
