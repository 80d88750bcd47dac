import { createBackup } from '@/backup/createBackup';
import { BackupError } from '@/backup/errors';
import { saveBackupToDirectory } from '@/backup/saveBackup';
import { deleteTemporaryEntry } from '@/backup/temporaryFiles';
import { BACKUP_MIME_TYPE, LARGE_BACKUP_BYTES } from '@/constants/backup';
import { recordBackup } from '@/database/settings';
import { formatMegabytes } from '@/lib/fileSizes';
import { formatCount } from '@/lib/text';

const DIRECTORY_ACTION = { label: 'Save to a folder', icon: 'folder', value: 'directory' };
const SHARE_ACTION = { label: 'Share', icon: 'share', value: 'share' };

function listWarnings({ sizeBytes, skippedPhotoCount }) {
	return [
		sizeBytes > LARGE_BACKUP_BYTES &&
			`This backup is ${formatMegabytes(sizeBytes)}, too large for email and most chat apps. Save it to your files or a cloud drive.`,
		skippedPhotoCount > 0 &&
			`It leaves out ${formatCount(skippedPhotoCount, 'missing or damaged photo')}. Everything else is included.`,
	].filter(Boolean);
}

/** Resolves to 'directory', 'share', or null on cancel. */
async function chooseDestination(backup, { dialogs, directoryPicker, isAppVisible }) {
	const warnings = listWarnings(backup);
	// The share sheet opens above the lock screen, whereas a dialog waits for the unlock.
	if (warnings.length === 0 && !directoryPicker.isAvailable && isAppVisible()) return 'share';
	return dialogs.requestChoice({
		title: 'Your backup is ready',
		message: 'Anyone with the file can read it, so keep it somewhere private, off this device.',
		warnings,
		actions: directoryPicker.isAvailable ? [DIRECTORY_ACTION, SHARE_ACTION] : [SHARE_ACTION],
	});
}

async function shareBackup({ uri, fileName }, { dialogs, sharing }) {
	dialogs.close();
	try {
		await sharing.shareFile(uri, { mimeType: BACKUP_MIME_TYPE, dialogTitle: fileName });
	} catch (cause) {
		throw new BackupError('SHARE_FAILED', { cause, uri });
	}
	const answer = await dialogs.requestChoice({
		title: 'Was the backup saved?',
		message: 'Dentary cannot tell whether you saved the file, sent it or cancelled.',
		actions: [{ label: 'Yes, it was saved', value: 'saved' }],
		cancelLabel: 'No',
	});
	return answer === 'saved';
}

async function copyBackup(backup, context) {
	context.dialogs.showBusy({ title: 'Saving the backup', message: 'Keep Dentary open.' });
	try {
		return (await saveBackupToDirectory(backup, context)) === 'saved';
	} catch (cause) {
		await context.dialogs.showFailure(cause, 'SAVE_FAILED');
		return false;
	}
}

/** Resolves to whether the file was saved. A cancelled or failed copy returns to the choice. */
async function exportBackup(backup, context) {
	const destination = await chooseDestination(backup, context);
	// A shared file stays until the next launch, because Android may read it later.
	if (destination === 'share') return shareBackup(backup, context);

	const isCopied = destination === 'directory' && (await copyBackup(backup, context));
	if (destination === 'directory' && !isCopied) return exportBackup(backup, context);
	await deleteTemporaryEntry(context.files, backup.uri);
	return isCopied;
}

async function confirmBackup(backup, { database, dialogs, runWrite, showToast }) {
	try {
		await runWrite(() => recordBackup(database, backup));
		showToast('Backup saved');
	} catch (cause) {
		await dialogs.showFailure(new BackupError('BACKUP_NOT_RECORDED', { cause }));
	}
}

/**
 * Makes a backup, lets the user save it, and records it once the save is confirmed. Never rejects.
 *
 * @param {object} context See useBackupFlow.
 * @returns {Promise<boolean>} Whether a backup was saved.
 */
export async function runBackupFlow(context) {
	try {
		const backup = await context.dialogs.runWithProgress(
			{ title: 'Making your backup', message: 'Collecting your records and photos.' },
			(options) => createBackup({ ...context, ...options }),
		);
		const isSaved = await exportBackup(backup, context);
		if (isSaved) await confirmBackup(backup, context);
		return isSaved;
	} catch (cause) {
		await context.dialogs.showFailure(cause, 'BACKUP_FAILED');
		return false;
	}
}
