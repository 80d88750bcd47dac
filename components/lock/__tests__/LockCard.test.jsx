import { getSettings } from '@/database/settings';
import { getControl, pressControl } from '@/test/support/interactions';
import {
	lockApp,
	queryLockScreen,
	renderAppWithLock,
	settlePrompt,
	simulateBackground,
} from '@/test/support/lock';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

const SETTINGS_ROUTE = { url: '/settings' };

const getLockSwitch = () => getControl(/ unlock, /, 'switch');
const pressLockSwitch = () => pressControl(/ unlock, /, 'switch');

function renderSettings(capability) {
	return renderApp({
		...SETTINGS_ROUTE,
		prepareData: (_database, { biometrics }) => biometrics.setCapability(capability),
	});
}

describe('lock row', () => {
	it.each([
		['face', 'Face unlock, Locks after a minute away'],
		['fingerprint', 'Fingerprint unlock, Locks after a minute away'],
	])('names the biometric kind %s', async (kind, expectedName) => {
		await renderSettings({ kind });

		expect(getLockSwitch()).toHaveAccessibleName(expectedName);
	});

	it('is disabled with an explanation when nothing is enrolled', async () => {
		await renderSettings({ isEnrolled: false });

		expect(getLockSwitch()).toBeDisabled();
		expect(screen.getByText(/^Set up face unlock/)).toBeOnTheScreen();
	});

	it('is enabled on return from enrolling', async () => {
		const { services } = await renderSettings({ isEnrolled: false });

		services.biometrics.setCapability({ isEnrolled: true });
		await simulateBackground(services, 30);

		expect(getLockSwitch()).toBeEnabled();
	});
});

describe('turning the lock on', () => {
	it('hides the content in the app switcher', async () => {
		const { services } = await renderSettings();

		await pressLockSwitch();

		expect(getLockSwitch()).toBeChecked();
		expect(services.privacyScreen.isEnabled).toBe(true);
	});

	it('locks the next launch', async () => {
		const { services, restartApp } = await renderSettings();
		await pressLockSwitch();
		services.biometrics.setOutcome('cancelled');

		await restartApp();

		expect(queryLockScreen()).toBeOnTheScreen();
	});

	it('stays off and says so when the authentication fails', async () => {
		const { services } = await renderSettings();
		services.biometrics.setOutcome('failed');

		await pressLockSwitch();

		expect(getLockSwitch()).not.toBeChecked();
		expect(screen.getByText('Could not confirm that it is you.')).toBeOnTheScreen();
	});

	it('stays off and offers the system settings when the permission is declined', async () => {
		const { services } = await renderSettings();
		services.biometrics.declineFacePermission();

		await pressLockSwitch();
		expect(screen.getByText('Face unlock is not allowed')).toBeOnTheScreen();
		await pressControl('Open settings');

		expect(getLockSwitch()).not.toBeChecked();
		expect(services.links.systemSettingsOpenCount).toBe(1);
	});

	it('stays off and says so when the write fails', async () => {
		const { services } = await renderSettings();
		services.database.failNextWrite();

		await pressLockSwitch();

		expect(getLockSwitch()).not.toBeChecked();
		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
	});
});

describe('turning the lock off', () => {
	it('stops locking and hiding the content', async () => {
		const { services } = await renderAppWithLock(SETTINGS_ROUTE);

		await pressLockSwitch();
		await lockApp(services);

		expect(getLockSwitch()).not.toBeChecked();
		expect(services.privacyScreen.isEnabled).toBe(false);
	});

	it('stays on when the prompt is cancelled', async () => {
		const { services } = await renderAppWithLock(SETTINGS_ROUTE);
		services.biometrics.setOutcome('cancelled');

		await pressLockSwitch();

		expect(getLockSwitch()).toBeChecked();
	});

	it('accepts the passcode when biometrics are unavailable', async () => {
		const { services, database } = await renderAppWithLock(SETTINGS_ROUTE);
		services.biometrics.setCapability({ hasHardware: false, isEnrolled: false });
		await simulateBackground(services, 30);

		await pressLockSwitch();

		expect(await getSettings(database)).toMatchObject({ lockEnabled: false });
	});

	it('locks when the app is left for an hour with the prompt open', async () => {
		const { services } = await renderAppWithLock(SETTINGS_ROUTE);
		services.biometrics.setOutcome('pending');
		await pressLockSwitch();

		await simulateBackground(services, 3600);
		await settlePrompt(services, 'cancelled');

		expect(queryLockScreen()).toBeOnTheScreen();
	});

	it('opens without a passcode even when the write fails', async () => {
		const { services } = await renderAppWithLock(SETTINGS_ROUTE);
		services.biometrics.removePasscode();
		services.database.failNextWrite();

		await lockApp(services);
		await pressControl('OK');

		expect(queryLockScreen()).toBeNull();
		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
	});
});
