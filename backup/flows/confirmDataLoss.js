import { runBackupFlow } from '@/backup/flows/backupFlow';
import { getSettings } from '@/database/settings';
import { countRecords } from '@/database/snapshot';

/**
 * Shows the current record counts and asks for a typed word. "Back up first" runs a backup and
 * returns to the question.
 *
 * @param {object} question `title`, `message`, `confirmationWord` and `actionLabel`; for a restore
 *   also `backupCounts`.
 * @param {object} context See useBackupFlow.
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export async function confirmDataLoss({ title, message, ...details }, context) {
	const currentCounts = await countRecords(context.database);
	// A change to a tooth is in none of the counts.
	const { backupNeededSince } = await getSettings(context.database);
	const hasData = Object.values(currentCounts).some(Boolean) || backupNeededSince !== null;

	let isBackedUp = false;
	while (true) {
		const dataLoss = { ...details, currentCounts, hasData, isBackedUp };
		const choice = await context.dialogs.requestChoice({ title, message, dataLoss });
		if (choice !== 'backup') return choice === 'confirm';
		isBackedUp = await runBackupFlow(context);
	}
}
