import { chooseFilesThrough, clickControls } from '@/dev/browser/previewPage';

const LOCK_SWITCH = [/^Face unlock/, 'switch'];

async function returnToLockedApp(page, controlName, option) {
	await page.getByRole('switch', { checked: true }).waitFor();
	await page.evaluate(
		([name, value]) => {
			window.preview.setOutcome(name, value);
			window.preview.simulateBackground(61);
		},
		[controlName, option],
	);
}

async function deletePhotoFiles(page) {
	await page.evaluate(() => window.preview.services.files.deleteEntry('file:///documents/photos/'));
}

export const SETTINGS_SCENES = [
	{ name: 'settings', path: '/settings', samples: ['empty', 'typical'] },
	{ name: 'settings-not-enrolled', path: '/settings', outcomes: { Biometrics: 'not enrolled' } },
	{ name: 'appearance', path: '/appearance' },
	{ name: 'tooth-numbers', path: '/tooth-numbers' },
	{ name: 'about', path: '/about' },
	{
		name: 'lock',
		path: '/settings',
		controls: [LOCK_SWITCH],
		run: (page) => returnToLockedApp(page, 'Biometric prompt', 'pending'),
	},
	{
		name: 'lock-failed',
		path: '/settings',
		controls: [LOCK_SWITCH],
		run: (page) => returnToLockedApp(page, 'Biometric prompt', 'failed'),
	},
	{
		name: 'lock-passcode-removed',
		path: '/settings',
		controls: [LOCK_SWITCH],
		run: (page) => returnToLockedApp(page, 'Biometrics', 'no passcode'),
	},
	{
		name: 'backup-progress',
		path: '/settings',
		async run(page) {
			await page.evaluate(() => {
				window.preview.services.files.readBase64 = () => new Promise(() => {});
			});
			await clickControls(page, 'Back up now');
		},
	},
	{ name: 'backup-question', path: '/settings', controls: ['Back up now'] },
	{ name: 'backup-saved', path: '/settings', controls: ['Back up now', 'Yes, it was saved'] },
	{
		name: 'backup-warning',
		path: '/settings',
		async run(page) {
			await deletePhotoFiles(page);
			await clickControls(page, 'Back up now');
		},
	},
	{
		name: 'backup-reminder',
		path: '/settings',
		samples: ['empty'],
		controls: [/^Providers/, 'Add provider'],
		async run(page) {
			await page.getByRole('textbox', { name: 'Name' }).fill('Riverside Dental');
			await clickControls(page, 'Save', 'Back');
			await page.evaluate(() => window.preview.simulateBackground(31 * 24 * 60 * 60));
			await page.getByTestId('toast').waitFor({ state: 'detached' });
			await page.getByText('No backup yet').scrollIntoViewIfNeeded();
		},
	},
	{
		name: 'restore-preview',
		path: '/settings',
		run: (page) =>
			chooseFilesThrough(
				page,
				['Restore from file'],
				'test/fixtures/spec-fields-only.dentalbackup',
			),
	},
	{
		name: 'restore-invalid',
		path: '/settings',
		run: (page) => chooseFilesThrough(page, ['Restore from file'], 'package.json'),
	},
	{ name: 'erase', path: '/settings', controls: ['Erase all data'] },
];

export const FAILURE_SCENES = [
	{ name: 'not-found', path: '/no/such/page' },
	{ name: 'open-failed', path: '/', outcomes: { Database: 'open fails' } },
	{
		name: 'read-failed',
		path: '/',
		async run(page) {
			await page.getByText('Healthy').waitFor();
			await page.evaluate(() => window.preview.services.database.setReadFailure(true));
			await clickControls(page, ['Referrals', 'tab']);
		},
	},
	{
		name: 'loading',
		path: '/',
		async run(page) {
			await page.getByText('Healthy').waitFor();
			await page.evaluate(() => window.preview.services.database.suspendReads());
			await clickControls(page, ['Treatments', 'tab']);
		},
	},
	{
		name: 'photo-missing',
		path: '/referrals',
		async run(page) {
			await page.evaluate(() => {
				window.preview.services.files.getDisplayUri = () => 'data:image/jpeg;base64,';
			});
			await clickControls(page, /^Northgate/);
			await page.getByText('Photo not available').first().scrollIntoViewIfNeeded();
		},
	},
];
