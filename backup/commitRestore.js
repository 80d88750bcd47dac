import { classifyFailure } from '@/backup/diskSpace';
import { deleteTemporaryEntry } from '@/backup/temporaryFiles';
import { deleteUnreferencedPhotoFiles } from '@/database/photoFiles';
import { replaceAllRecords } from '@/database/snapshot';
import { getPhotoDirectory, getPhotoUri } from '@/lib/storagePaths';

/**
 * Deletes the staged photos of a restore that will not be committed. Never rejects.
 *
 * @param {object} stagedRestore The result of prepareRestore.
 * @param {{ files: object }} services
 */
export function discardRestore(stagedRestore, { files }) {
	return deleteTemporaryEntry(files, stagedRestore.directoryUri);
}

/**
 * Replaces all records and photos with a staged restore, and keeps the settings.
 *
 * The new photo files are moved in before the transaction and the old ones deleted after it, so a
 * failure or a kill leaves all of the old data or all of the new. A rejection, always a BackupError, means
 * the old. Either way the staged restore is deleted.
 *
 * @param {object} stagedRestore The result of prepareRestore.
 * @param {{ database: object, files: object }} options
 */
export async function commitRestore(stagedRestore, { database, files }) {
	const { directoryUri, records } = stagedRestore;
	const movedFileNames = [];
	try {
		await files.createDirectory(getPhotoDirectory(files));
		for (const { fileName } of records.photos) {
			await files.moveFile(`${directoryUri}${fileName}`, getPhotoUri(files, fileName));
			movedFileNames.push(fileName);
		}
		await replaceAllRecords(database, records);
	} catch (cause) {
		const error = await classifyFailure(files, cause, 'RESTORE_FAILED');
		await deleteUnreferencedPhotoFiles(database, movedFileNames);
		throw error;
	} finally {
		await discardRestore(stagedRestore, { files });
	}
}
