import { countRecords } from '@/database/snapshot';
import { describeOnPlatform } from '@/services/__tests__/platformTests';
import {
	chooseBackupFile,
	confirmRestore,
	pauseNextCall,
	renderSettings,
} from '@/test/support/backupScreens';
import { readFixture } from '@/test/support/device';
import { enterText, getInput, pressBackButton, pressControl } from '@/test/support/interactions';
import { lockApp, renderAppWithLock, settlePrompt } from '@/test/support/lock';
import { screen } from 'expo-router/testing-library';

const BACKUP_BYTES = readFixture('spec-fields-only.dentalbackup');

describe('the lock screen', () => {
	it('holds back "Was the backup saved?" until the unlock', async () => {
		const { services } = await renderAppWithLock({ url: '/settings' });
		const closeShareSheet = pauseNextCall(services.sharing, 'shareFile');
		await pressControl('Back up now');

		await lockApp(services);
		await closeShareSheet();

		expect(screen.queryByText('Was the backup saved?')).toBeNull();
		await settlePrompt(services, 'success');
		await pressControl('Yes, it was saved');
		expect(screen.getByText('Last backup today')).toBeOnTheScreen();
	});

	it('is not covered by the share sheet of a backup that finishes beneath it', async () => {
		const { services } = await renderAppWithLock({ url: '/settings' });
		const resumeBackup = pauseNextCall(services.files, 'appendText');
		await pressControl('Back up now');

		await lockApp(services);
		await resumeBackup();

		expect(services.sharing.sharedFiles).toEqual([]);
		await settlePrompt(services, 'success');
		expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
	});

	it('keeps a file that was picked meanwhile', async () => {
		const { database, services } = await renderAppWithLock({ url: '/settings' });
		const closePicker = pauseNextCall(services.documentPicker, 'pickFile');
		await chooseBackupFile(services, BACKUP_BYTES);

		await lockApp(services);
		await closePicker();
		await settlePrompt(services, 'success');
		await confirmRestore();

		expect(await countRecords(database)).toMatchObject({ treatments: 5 });
	});

	it('keeps the typed word', async () => {
		const { services } = await renderAppWithLock({ url: '/settings' });
		await pressControl('Erase all data');
		await enterText('Type ERASE to confirm', 'ERA');

		await lockApp(services);
		await settlePrompt(services, 'success');

		expect(getInput('Type ERASE to confirm')).toHaveDisplayValue('ERA');
	});
});

describe('a restore that is committing', () => {
	it('can be neither cancelled nor left', async () => {
		const { services } = await renderSettings();
		await chooseBackupFile(services, BACKUP_BYTES);
		pauseNextCall(services.files, 'createDirectory');
		await confirmRestore();

		await pressBackButton();

		expect(screen.getByText('Restoring your records')).toBeOnTheScreen();
		expect(screen.queryByText('Cancel')).toBeNull();
		expect(screen).toHavePathname('/settings');
	});
});

describeOnPlatform('android', 'the back button', () => {
	it('cancels a backup in progress', async () => {
		const { services } = await renderSettings();
		const resumeBackup = pauseNextCall(services.files, 'readBase64');
		await pressControl('Back up now');

		await pressBackButton();
		await resumeBackup();

		expect(screen.queryByText(/^Making your backup|^Was the backup saved/)).toBeNull();
		expect(screen).toHavePathname('/settings');
	});

	it('leaves a backup unconfirmed', async () => {
		await renderSettings();
		await pressControl('Back up now');

		await pressBackButton();

		expect(screen.queryByText('Was the backup saved?')).toBeNull();
		expect(screen.getByText('No backup yet')).toBeOnTheScreen();
	});
});
