import { getPhotoDirectory, getPhotoUri } from '@/lib/storagePaths';

/**
 * Lists the file names of all photo rows.
 * @param {object} connection
 * @returns {Promise<string[]>}
 */
export async function selectPhotoFileNames(connection) {
	const rows = await connection.getAllAsync('SELECT file_name AS fileName FROM photos', []);
	return rows.map(({ fileName }) => fileName);
}

/**
 * Deletes those of the given photo files that no row refers to. It never rejects: it runs after a
 * commit that must not be reported as failed, and the next launch deletes any file that remains.
 * @param {object} database
 * @param {string[]} fileNames
 */
export async function deleteUnreferencedPhotoFiles(database, fileNames) {
	if (fileNames.length === 0) return;
	const { files } = database;
	// If the rows cannot be read, every file counts as referenced.
	const referencedNames = new Set(await database.read(selectPhotoFileNames).catch(() => fileNames));
	for (const fileName of fileNames.filter((name) => !referencedNames.has(name))) {
		await files.deleteEntry(getPhotoUri(files, fileName)).catch(() => {});
	}
}

/**
 * Deletes every photo file that no row refers to, and never rejects. Call it only at launch: the
 * new photos of an open form have no rows yet.
 * @param {object} database
 */
export async function deleteOrphanedPhotoFiles(database) {
	const { files } = database;
	const fileNames = await files.listFileNames(getPhotoDirectory(files)).catch(() => []);
	await deleteUnreferencedPhotoFiles(database, fileNames);
}
