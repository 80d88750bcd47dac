import {
	chooseBackupFile,
	confirmErase,
	confirmRestore,
	renderSettings,
} from '@/test/support/backupScreens';
import { readAllData } from '@/test/support/device';
import { getControl, openTab, pressControl } from '@/test/support/interactions';
import { screen } from 'expo-router/testing-library';

it('check 9: a backup brings back every record and photo, in the counts of its preview', async () => {
	const { database, services } = await renderSettings();
	const originalData = await readAllData({ ...services, database });

	await pressControl('Back up now');
	await pressControl('Yes, it was saved');
	await pressControl('Erase all data');
	await confirmErase();
	await chooseBackupFile(services, services.sharing.sharedFiles[0].bytes);

	expect(screen.getByLabelText('Treatments, 0 now, 1 in the backup')).toBeOnTheScreen();
	expect(screen.getByLabelText('Referrals, 0 now, 1 in the backup')).toBeOnTheScreen();
	expect(screen.getByLabelText('Providers, 0 now, 1 in the backup')).toBeOnTheScreen();
	expect(screen.getByLabelText('Photos, 0 now, 2 in the backup')).toBeOnTheScreen();
	await confirmRestore();

	expect(await readAllData({ ...services, database })).toEqual(originalData);
	await openTab('Referrals');
	expect(getControl(/^Northgate Endodontics, .*2 photos$/)).toBeOnTheScreen();
});

it('check 10: a random JSON file is refused and the data is unchanged', async () => {
	const { database, services } = await renderSettings();
	const originalData = await readAllData({ ...services, database });

	await chooseBackupFile(services, '{"name":"Shopping list","items":["floss"]}');

	expect(screen.getByText('This file is not a valid backup')).toBeOnTheScreen();
	await pressControl('OK');
	expect(await readAllData({ ...services, database })).toEqual(originalData);
});
