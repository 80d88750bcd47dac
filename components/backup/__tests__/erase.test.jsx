import { getSettings, updateSettings } from '@/database/settings';
import { countRecords } from '@/database/snapshot';
import { getPhotoDirectory } from '@/lib/storagePaths';
import { confirmErase, renderSettings } from '@/test/support/backupScreens';
import {
	enterText,
	getControl,
	longPressControl,
	openTab,
	pressControl,
} from '@/test/support/interactions';
import { screen } from 'expo-router/testing-library';

async function openEraseDialog() {
	const app = await renderSettings();
	await pressControl('Erase all data');
	return app;
}

describe('Erase all data', () => {
	it('shows the counts that it will delete', async () => {
		await openEraseDialog();

		expect(screen.getByLabelText('Photos, 2 now')).toBeOnTheScreen();
	});

	it('does not accept another word', async () => {
		await openEraseDialog();

		await enterText('Type ERASE to confirm', 'RESTORE');

		expect(getControl('Erase everything')).toBeDisabled();
	});

	it('asks for the word again after Cancel', async () => {
		await openEraseDialog();
		await enterText('Type ERASE to confirm', 'ERASE');

		await pressControl('Cancel');
		await pressControl('Erase all data');

		expect(getControl('Erase everything')).toBeDisabled();
	});

	it('deletes every record and photo file', async () => {
		const { database, services } = await openEraseDialog();

		await confirmErase();

		expect(await countRecords(database)).toEqual({
			providers: 0,
			treatments: 0,
			referrals: 0,
			photos: 0,
		});
		expect(await services.files.listFileNames(getPhotoDirectory(services.files))).toEqual([]);
	});

	it('resets the 32 teeth on the open chart', async () => {
		await renderSettings({ url: '/' });
		await longPressControl(/^#17 /);
		await pressControl('Mark as missing');
		await openTab('Settings');
		await pressControl('Erase all data');

		await confirmErase();

		await openTab('Chart');
		expect(screen.getAllByRole('button', { name: /, healthy$/ })).toHaveLength(32);
	});

	it('keeps the settings', async () => {
		const { database } = await openEraseDialog();
		await updateSettings(database, { toothNotation: 'fdi' });

		await confirmErase();

		expect(await getSettings(database)).toMatchObject({ toothNotation: 'fdi' });
	});

	it('reports a failure and keeps the records', async () => {
		const { database, services } = await openEraseDialog();
		services.database.failNextWrite();

		await confirmErase();

		expect(screen.getByText('Could not erase your data')).toBeOnTheScreen();
		expect(await countRecords(database)).toMatchObject({ treatments: 1, photos: 2 });
	});
});
