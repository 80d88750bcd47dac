import { getSettings } from '@/database/settings';
import { getPhotoDirectory } from '@/lib/storagePaths';
import { pauseNextCall, renderSettings } from '@/test/support/backupScreens';
import { getControl, pressControl, runExternalEvent } from '@/test/support/interactions';
import { fireEvent, screen } from 'expo-router/testing-library';

function listBackupFiles({ files }) {
	return files.listAllUris().filter((uri) => uri.endsWith('.dentalbackup'));
}

/** Makes the next backup of two photos report `sizeBytes`, without holding that much in memory. */
function simulateBackupSize({ files }, sizeBytes) {
	const { getFileSize } = files;
	files.readBase64 = async () => 'A'.repeat(sizeBytes / 2 - 10_000);
	files.appendText = async (uri) => files.setFileBytes(uri, new Uint8Array());
	files.getFileSize = async (uri) => (uri.endsWith('.dentalbackup') ? sizeBytes : getFileSize(uri));
}

describe('Back up now', () => {
	it('keeps the last backup time when the file was not saved', async () => {
		const { database } = await renderSettings();

		await pressControl('Back up now');
		await pressControl('No');

		expect(screen.getByText('No backup yet')).toBeOnTheScreen();
		expect((await getSettings(database)).lastBackupAt).toBeNull();
	});

	it('makes one backup for a double press', async () => {
		const { services } = await renderSettings();
		const button = getControl('Back up now');

		await runExternalEvent(() => {
			fireEvent.press(button);
			fireEvent.press(button);
		});

		expect(services.sharing.sharedFiles).toHaveLength(1);
	});

	it('shows its progress', async () => {
		const { services } = await renderSettings();
		const { readBase64 } = services.files;
		jest
			.spyOn(services.files, 'readBase64')
			.mockImplementationOnce(readBase64)
			.mockReturnValueOnce(new Promise(() => {}));

		await pressControl('Back up now');

		expect(getControl('Making your backup', 'progressbar')).toHaveAccessibilityValue({ now: 50 });
	});

	it('shares nothing and leaves no file after Cancel', async () => {
		const { services } = await renderSettings();
		const resumeBackup = pauseNextCall(services.files, 'readBase64');

		await pressControl('Back up now');
		await pressControl('Cancel');
		await resumeBackup();

		expect(screen.queryByRole('button', { name: /Cancel|OK/ })).toBeNull();
		expect(services.sharing.sharedFiles).toEqual([]);
		expect(listBackupFiles(services)).toEqual([]);
	});

	it('warns before it shares more than 200 MB', async () => {
		const { services } = await renderSettings();
		simulateBackupSize(services, 200_000_002);

		await pressControl('Back up now');

		expect(screen.getByText(/^This backup is 201 MB/)).toBeOnTheScreen();
		expect(services.sharing.sharedFiles).toEqual([]);
		await pressControl('Share');
		expect(services.sharing.sharedFiles).toHaveLength(1);
	});

	it('shares exactly 200 MB without a warning', async () => {
		const { services } = await renderSettings();
		simulateBackupSize(services, 200_000_000);

		await pressControl('Back up now');

		expect(services.sharing.sharedFiles).toHaveLength(1);
	});

	it('says how many photos it left out', async () => {
		const { services } = await renderSettings();
		await services.files.deleteEntry(getPhotoDirectory(services.files));

		await pressControl('Back up now');

		expect(screen.getByText(/^It leaves out 2 missing or damaged photos/)).toBeOnTheScreen();
	});

	it('does not open the share sheet from the background', async () => {
		const { services } = await renderSettings();
		const resumeBackup = pauseNextCall(services.files, 'readBase64');

		await pressControl('Back up now');
		await runExternalEvent(() => services.appState.setState('background'));
		await resumeBackup();

		expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
		expect(services.sharing.sharedFiles).toEqual([]);
	});

	it.each([
		['Not enough storage space', ({ files }) => files.setAvailableBytes(0)],
		['Could not make the backup', ({ files }) => files.failNextCall('appendText')],
		['Could not share the backup', ({ sharing }) => sharing.setOutcome('rejected')],
	])('reports "%s"', async (expectedTitle, injectFailure) => {
		const { services } = await renderSettings();
		injectFailure(services);

		await pressControl('Back up now');

		expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
	});

	it('reports a saved backup whose time could not be stored', async () => {
		const { services } = await renderSettings();

		await pressControl('Back up now');
		services.database.failNextWrite();
		await pressControl('Yes, it was saved');

		expect(screen.getByText('Could not update the backup date')).toBeOnTheScreen();
	});
});

describe('saving to a directory', () => {
	async function saveToDirectory(outcome) {
		const { services } = await renderSettings();
		services.directoryPicker.isAvailable = true;
		services.directoryPicker.setOutcome(outcome);
		await pressControl('Back up now');
		await pressControl('Save to a folder');
		return services;
	}

	it('confirms the backup without a question', async () => {
		const { directoryPicker } = await saveToDirectory('saved');

		expect(directoryPicker.savedFiles).toHaveLength(1);
		expect(screen.getByText('Last backup today')).toBeOnTheScreen();
	});

	it('returns to the choice when the picker is cancelled', async () => {
		await saveToDirectory('cancelled');

		expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
	});

	it('reports an empty copy, then offers the same file again', async () => {
		const { sharing } = await saveToDirectory('empty');

		expect(screen.getByText('Could not save the backup there')).toBeOnTheScreen();
		await pressControl('OK');
		await pressControl('Share');
		expect(sharing.sharedFiles).toHaveLength(1);
	});

	it('deletes the file when the user cancels', async () => {
		const services = await saveToDirectory('cancelled');

		await pressControl('Cancel');

		expect(listBackupFiles(services)).toEqual([]);
	});
});
