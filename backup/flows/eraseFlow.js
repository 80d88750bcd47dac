import { confirmDataLoss } from '@/backup/flows/confirmDataLoss';
import { eraseAllRecords } from '@/database/snapshot';

const QUESTION = {
	title: 'Erase all data?',
	message: 'This deletes your records and resets the chart for good. Your settings stay.',
	confirmationWord: 'ERASE',
	actionLabel: 'Erase everything',
};

/**
 * Deletes all records and photos once confirmed. Never rejects.
 *
 * @param {object} context See useBackupFlow.
 */
export async function runEraseFlow(context) {
	const { database, dialogs, runWrite, showToast } = context;
	try {
		if (!(await confirmDataLoss(QUESTION, context))) return;

		dialogs.showBusy({ title: 'Erasing your data', message: 'Keep Dentary open.' });
		await runWrite(() => eraseAllRecords(database));
		showToast('All data erased');
	} catch (cause) {
		await dialogs.showFailure(cause, 'ERASE_FAILED');
	}
}
