import { BackupError } from '@/backup/errors';

/**
 * Copies a backup into a directory that the user picks, and confirms the copy by its size, because
 * an Android document provider can leave an empty file without an error. Rejects with SAVE_FAILED.
 *
 * @param {{ uri: string, sizeBytes: number }} backup The result of createBackup.
 * @param {{ directoryPicker: object }} services
 * @returns {Promise<'saved' | 'cancelled'>}
 */
export async function saveBackupToDirectory({ uri, sizeBytes }, { directoryPicker }) {
	let copiedBytes;
	try {
		const directoryUri = await directoryPicker.pickDirectory();
		if (directoryUri === null) return 'cancelled';
		copiedBytes = await directoryPicker.copyIntoDirectory(uri, directoryUri);
	} catch (cause) {
		throw new BackupError('SAVE_FAILED', { cause, uri });
	}
	if (copiedBytes !== sizeBytes) throw new BackupError('SAVE_FAILED', { copiedBytes, sizeBytes });
	return 'saved';
}
