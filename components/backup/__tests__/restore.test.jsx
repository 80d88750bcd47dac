import { countRecords } from '@/database/snapshot';
import {
	chooseBackupFile,
	confirmRestore,
	pauseNextCall,
	renderSettings,
} from '@/test/support/backupScreens';
import { listCacheFiles, readSpecDocument } from '@/test/support/device';
import {
	enterText,
	getControl,
	getInput,
	openTab,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { fireEvent, screen } from 'expo-router/testing-library';

const CURRENT_COUNTS = { providers: 1, treatments: 1, referrals: 1, photos: 2 };
const BACKUP_COUNTS = { providers: 3, treatments: 5, referrals: 2, photos: 2 };
const WORD_FIELD = 'Type RESTORE to confirm';

function chooseSpecFile(services, editDocument) {
	return chooseBackupFile(services, JSON.stringify(readSpecDocument(editDocument)));
}

async function openPreview(editDocument, options) {
	const app = await renderSettings(options);
	await chooseSpecFile(app.services, editDocument);
	return app;
}

function listStagedFiles(services) {
	return listCacheFiles(services).filter((uri) => uri.includes('/restore/'));
}

describe('choosing a file', () => {
	it('shows nothing when the picker is cancelled', async () => {
		await renderSettings();

		await pressControl('Restore from file');

		expect(screen.queryByRole('button', { name: /Cancel|OK/ })).toBeNull();
		expect(getControl('Restore from file')).toBeEnabled();
	});

	it('reports a picker that fails', async () => {
		const { services } = await renderSettings();
		jest.spyOn(services.documentPicker, 'pickFile').mockRejectedValue(new Error('No provider'));

		await pressControl('Restore from file');

		expect(screen.getByText('Could not read this file')).toBeOnTheScreen();
	});

	it('names the cause of an invalid file', async () => {
		await openPreview((document) => Object.assign(document, { schemaVersion: 2 }));

		expect(screen.getByText(/^It was made by a newer version/)).toBeOnTheScreen();
	});

	it('closes at once on Cancel, even during a slow copy', async () => {
		const { services } = await renderSettings();
		const resumeCopy = pauseNextCall(services.files, 'copyFile');
		await chooseSpecFile(services);
		expect(getControl('Checking the backup', 'progressbar')).toBeOnTheScreen();

		await pressControl('Cancel');

		expect(screen.queryByText('Checking the backup')).toBeNull();
		await resumeCopy();
		expect(screen.queryByText('Restore this backup?')).toBeNull();
	});
});

describe('the preview', () => {
	it('shows the backup’s date, and its counts beside the current ones', async () => {
		await openPreview((document) => Object.assign(document, { createdAt: '2026-12-20T18:30' }));

		expect(screen.getByText(/^Made Dec 20, 2026, 6:30\sPM/)).toBeOnTheScreen();
		expect(screen.getByLabelText('Treatments, 1 now, 5 in the backup')).toBeOnTheScreen();
	});

	it.each(['', 'RESTOR', 'ERASE'])('does not restore for the text "%s"', async (text) => {
		await openPreview();

		await enterText(WORD_FIELD, text);

		expect(getControl('Restore backup')).toBeDisabled();
	});

	it('accepts the word in any case and with stray spaces', async () => {
		const { database } = await openPreview();

		await enterText(WORD_FIELD, ' reStore ');
		await pressControl('Restore backup');

		expect(await countRecords(database)).toEqual(BACKUP_COUNTS);
	});

	it('keeps the records and deletes the staged photos on Cancel', async () => {
		const { database, services } = await openPreview();

		await pressControl('Cancel');

		expect(await countRecords(database)).toEqual(CURRENT_COUNTS);
		expect(listStagedFiles(services)).toEqual([]);
	});

	it('returns after backing up first, and then restores', async () => {
		const { database } = await openPreview();

		await pressControl('Back up first');
		await pressControl('Yes, it was saved');

		expect(screen.getByText(/^You have saved a backup/)).toBeOnTheScreen();
		await confirmRestore();
		expect(await countRecords(database)).toEqual(BACKUP_COUNTS);
	});

	it('offers the backup again when it was not saved', async () => {
		await openPreview();

		await pressControl('Back up first');
		await pressControl('No');

		expect(getControl('Back up first')).toBeOnTheScreen();
	});

	it('offers no backup on a device without data', async () => {
		await openPreview(undefined, { prepareData: undefined });

		expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
		expect(screen.queryByText('Back up first')).toBeNull();
	});
});

describe('a confirmed restore', () => {
	it('shows the new data on a screen that was already open', async () => {
		const { services } = await renderSettings({ url: '/treatments' });
		await openTab('Settings');
		await chooseSpecFile(services);

		await confirmRestore();

		await openTab('Treatments');
		expect(screen.getByText('Crown')).toBeOnTheScreen();
		expect(screen.queryByText('Night guard')).toBeNull();
	});

	it('runs once for a double press', async () => {
		await openPreview();
		await enterText(WORD_FIELD, 'RESTORE');
		const button = getControl('Restore backup');

		await runExternalEvent(() => {
			fireEvent.press(button);
			fireEvent.press(button);
		});

		expect(screen.getByText('Backup restored')).toBeOnTheScreen();
		expect(screen.queryByText('Could not restore the backup')).toBeNull();
	});

	it('reports a failure and keeps the records', async () => {
		const { database, services } = await openPreview();
		services.database.failNextWrite();

		await confirmRestore();

		expect(screen.getByText('Could not restore the backup')).toBeOnTheScreen();
		expect(await countRecords(database)).toEqual(CURRENT_COUNTS);
	});
});

describe('a restored record that breaks a form’s rule', () => {
	it('keeps long notes whole, and names the limit on Save', async () => {
		const notes = 'n'.repeat(10_001);
		await openPreview(({ providers }) => Object.assign(providers[0], { notes }));
		await confirmRestore();
		await pressControl(/^Providers/);
		await pressControl(/^Riverside Dental/);

		await pressControl('Save');

		expect(screen.getByText('Use at most 10000 characters.')).toBeOnTheScreen();
		expect(getInput('Notes')).toHaveDisplayValue(notes);
	});

	it('keeps an appointment before its referral date, and names the rule on Save', async () => {
		const appointmentAt = '2026-11-01T23:30';
		await openPreview(({ referrals }) => Object.assign(referrals[0], { appointmentAt }));
		await confirmRestore();
		await openTab('Referrals');
		await pressControl(/Lingering pain on cold/);

		await pressControl('Save');

		expect(screen.getByText('Choose the referral date or a later date.')).toBeOnTheScreen();
		expect(getControl('Appointment date, Nov 1, 2026')).toBeOnTheScreen();
	});
});
