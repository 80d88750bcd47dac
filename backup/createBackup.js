import { classifyFailure } from '@/backup/diskSpace';
import { deleteTemporaryEntry } from '@/backup/temporaryFiles';
import { writeBackupFile } from '@/backup/writer';
import { BACKUP_FILE_EXTENSION } from '@/constants/backup';
import { readSnapshot } from '@/database/snapshot';
import { padTwoDigits, toCalendarDate } from '@/lib/calendarDates';
import { getTemporaryDirectory } from '@/lib/storagePaths';

// The seconds keep two backups apart in a directory, where a copy cannot replace a file.
function createFileName(date) {
	const timeText = [date.getHours(), date.getMinutes(), date.getSeconds()]
		.map(padTwoDigits)
		.join('');
	return `Dentary-${toCalendarDate(date)}-${timeText}${BACKUP_FILE_EXTENSION}`;
}

/**
 * Writes all records and photos to a file in the cache, which stays until the next launch.
 * Rejects with a BackupError and leaves no partial file.
 *
 * @param {object} options
 * @param {object} options.database
 * @param {object} options.files The files service.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {{ aborted: boolean }} [options.signal]
 * @returns {Promise<{ uri: string, fileName: string, sizeBytes: number, snapshotAt: string,
 *   skippedPhotoCount: number }>} Pass `snapshotAt` to recordBackup once the file is saved.
 */
export async function createBackup({ database, files, onProgress, signal }) {
	const directoryUri = getTemporaryDirectory(files, 'backup');
	let uri = null;
	try {
		const snapshot = await readSnapshot(database);
		const fileName = createFileName(new Date(snapshot.createdAt));
		uri = `${directoryUri}${fileName}`;
		await files.createDirectory(directoryUri);
		await files.deleteEntry(uri);
		const result = await writeBackupFile(snapshot, uri, { files, onProgress, signal });
		return { uri, fileName, snapshotAt: snapshot.createdAt, ...result };
	} catch (cause) {
		const error = await classifyFailure(files, cause, 'BACKUP_FAILED');
		if (uri !== null) await deleteTemporaryEntry(files, uri);
		throw error;
	}
}
