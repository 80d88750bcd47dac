import { chooseOption, getControl, openTab, pressControl } from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

describe('launch', () => {
	it('hides the splash screen', async () => {
		const { services } = await renderApp();

		expect(services.splash.isHidden).toBe(true);
	});

	it('shows an error when the database does not open, and retries with the records intact', async () => {
		const { services } = await renderApp({
			async prepareData(database, preparedServices) {
				await addTreatment(database, { toothNumbers: [3] });
				preparedServices.database.setOpenFailure(true);
			},
		});
		expect(screen.getByText('Could not open your records')).toBeOnTheScreen();

		services.database.setOpenFailure(false);
		await pressControl('Try again');

		expect(getControl(/^#3 .*pending treatment$/)).toBeOnTheScreen();
	});

	it('asks for an update when the database is newer than the app', async () => {
		await renderApp({
			prepareData: (database) =>
				database.write((connection) => connection.execAsync('PRAGMA user_version = 99')),
		});

		expect(screen.getByText('Update Dentary')).toBeOnTheScreen();
	});
});

describe('failures', () => {
	it('leads from an unknown link to the chart', async () => {
		await renderApp({ url: '/no/such/page' });

		await pressControl('Go to the chart');

		expect(screen).toHavePathname('/');
	});

	it('offers to retry a failed read', async () => {
		const { services } = await renderApp();
		services.database.setReadFailure(true);
		await openTab('Referrals');

		services.database.setReadFailure(false);
		await pressControl('Try again');

		expect(screen.getByText('No referrals yet')).toBeOnTheScreen();
	});

	it('shows the error boundary when a screen throws', async () => {
		const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

		await renderApp({ url: '/about', overrides: { appInfo: null } });

		expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
		consoleError.mockRestore();
	});
});

describe('Settings', () => {
	it('applies the chosen appearance, also after a restart', async () => {
		const { services, restartApp } = await renderApp({ url: '/settings' });

		await pressControl('Appearance, System');
		await chooseOption('Dark');
		await restartApp();

		expect(services.systemUi.appliedTheme).toEqual({
			appearance: 'dark',
			backgroundColor: '#1C1C1E',
		});
	});

	it('states the privacy promise and the version in About', async () => {
		await renderApp({ url: '/about' });

		expect(
			screen.getByText(/no data leaves this device unless you share a backup/),
		).toBeOnTheScreen();
		expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
	});
});
