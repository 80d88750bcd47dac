import { commitRestore, discardRestore } from '@/backup/commitRestore';
import { BackupError } from '@/backup/errors';
import { confirmDataLoss } from '@/backup/flows/confirmDataLoss';
import { prepareRestore } from '@/backup/prepareRestore';
import { formatInstant } from '@/lib/dateFormats';

async function pickBackupFile({ documentPicker }) {
	try {
		return await documentPicker.pickFile();
	} catch (cause) {
		throw new BackupError('UNREADABLE_FILE', { cause });
	}
}

function createQuestion({ createdAt, recordCounts }, { locale }) {
	return {
		title: 'Restore this backup?',
		message: `Made ${formatInstant(createdAt, locale.getSettings())}.\nIt replaces all your records.`,
		backupCounts: recordCounts,
		confirmationWord: 'RESTORE',
		actionLabel: 'Restore backup',
	};
}

/**
 * Picks and validates a file, previews it, and replaces all data once confirmed. Never rejects.
 *
 * @param {object} context See useBackupFlow.
 */
export async function runRestoreFlow(context) {
	const { dialogs, runWrite, showToast } = context;
	let stagedRestore = null;
	try {
		const pickedFile = await pickBackupFile(context);
		if (pickedFile === null) return;
		stagedRestore = await dialogs.runWithProgress(
			{ title: 'Checking the backup', message: 'Nothing changes until you confirm.' },
			(options) => prepareRestore(pickedFile, { ...context, ...options }),
		);
		if (!(await confirmDataLoss(createQuestion(stagedRestore, context), context))) return;

		dialogs.showBusy({ title: 'Restoring your records', message: 'Keep Dentary open.' });
		await runWrite(() => commitRestore(stagedRestore, context));
		showToast('Backup restored');
	} catch (cause) {
		await dialogs.showFailure(cause, 'RESTORE_FAILED');
	} finally {
		if (stagedRestore !== null) await discardRestore(stagedRestore, context);
	}
}
