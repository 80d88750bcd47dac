import { createBackup } from '@/backup/createBackup';
import { saveBackupToDirectory } from '@/backup/saveBackup';
import { launchDevice } from '@/test/support/device';

describe('saveBackupToDirectory', () => {
	let device;
	let backup;

	beforeEach(async () => {
		device = await launchDevice();
		backup = await createBackup(device);
	});

	it('confirms a whole copy', async () => {
		expect(await saveBackupToDirectory(backup, device)).toBe('saved');
		expect(device.directoryPicker.savedFiles).toEqual([
			{ fileName: backup.fileName, bytes: device.files.getFileBytes(backup.uri) },
		]);
	});

	it('copies nothing on cancel', async () => {
		device.directoryPicker.setOutcome('cancelled');

		expect(await saveBackupToDirectory(backup, device)).toBe('cancelled');
		expect(device.directoryPicker.savedFiles).toEqual([]);
	});

	it.each(['failed', 'empty'])('rejects when the outcome of the copy is %s', async (outcome) => {
		device.directoryPicker.setOutcome(outcome);

		await expect(saveBackupToDirectory(backup, device)).rejects.toMatchObject({
			title: 'Could not save the backup there',
		});
	});
});
