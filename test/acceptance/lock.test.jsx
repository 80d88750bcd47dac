import { getSettings } from '@/database/settings';
import {
	enterText,
	getControl,
	getInput,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import {
	lockApp,
	queryLockScreen,
	renderAppWithLock,
	settlePrompt,
	simulateBackground,
} from '@/test/support/lock';
import { screen } from 'expo-router/testing-library';

const TOOTH_NAME = '#3 Upper right first molar, healthy';

it('check 11: 59 s in the background stays unlocked, and 61 s hides the content until biometrics succeed', async () => {
	const { services } = await renderAppWithLock();
	services.biometrics.setOutcome('failed');

	await simulateBackground(services, 59);
	expect(queryLockScreen()).toBeNull();
	expect(getControl(TOOTH_NAME)).toBeOnTheScreen();

	await simulateBackground(services, 61);
	expect(queryLockScreen()).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: TOOTH_NAME })).toBeNull();

	services.biometrics.setOutcome('success');
	await pressControl('Try again');
	expect(queryLockScreen()).toBeNull();
	expect(getControl(TOOTH_NAME)).toBeOnTheScreen();
});

describe('lock regression cases', () => {
	it('prompts once and stays unlocked when the prompt makes the app inactive', async () => {
		const { services } = await renderAppWithLock();
		services.biometrics.promptCount = 0;
		await lockApp(services);

		await runExternalEvent(() => services.appState.setState('inactive'));
		await runExternalEvent(() => services.appState.setState('active'));
		await settlePrompt(services, 'success');

		expect(services.biometrics.promptCount).toBe(1);
		expect(queryLockScreen()).toBeNull();
	});

	it('unlocks with the passcode after biometrics are removed', async () => {
		const { services, database } = await renderAppWithLock();
		services.biometrics.removeEnrollment();

		await lockApp(services);
		expect(screen.getByText('Use your device passcode to unlock.')).toBeOnTheScreen();
		await settlePrompt(services, 'success');

		expect(getControl(TOOTH_NAME)).toBeOnTheScreen();
		expect(await getSettings(database)).toMatchObject({ lockEnabled: true });
	});

	it('explains, turns the lock off and opens after the passcode is removed', async () => {
		const { services, database } = await renderAppWithLock();
		services.biometrics.removePasscode();

		await lockApp(services);
		expect(screen.getByText(/^This device no longer has a passcode/)).toBeOnTheScreen();
		await pressControl('OK');

		expect(getControl(TOOTH_NAME)).toBeOnTheScreen();
		expect(await getSettings(database)).toMatchObject({ lockEnabled: false });
	});

	it('keeps the typed reason and the photo after 90 s in the camera', async () => {
		const { services } = await renderAppWithLock({ url: '/referral/new' });
		const { appState, biometrics, clock, imagePicker } = services;
		const { takePhoto } = imagePicker;
		imagePicker.takePhoto = () => {
			appState.setState('background');
			clock.advance(90_000);
			appState.setState('active');
			return takePhoto();
		};
		biometrics.setOutcome('pending');

		await enterText(/^Reason/, 'Lingering pain');
		await pressControl('Add photo');
		await pressControl('Take a photo');
		expect(queryLockScreen()).toBeOnTheScreen();
		await settlePrompt(services, 'success');

		expect(getInput(/^Reason/)).toHaveDisplayValue('Lingering pain');
		expect(getControl(/^Photo 1/)).toBeOnTheScreen();
	});
});
