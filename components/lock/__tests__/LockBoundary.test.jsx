import { describeOnPlatform } from '@/services/__tests__/platformTests';
import {
	getControl,
	longPressControl,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { lockApp, queryLockScreen, renderAppWithLock, settlePrompt } from '@/test/support/lock';
import { addReferral, addTreatment, createPhotos } from '@/test/support/records';
import { renderApp, TABLET_SIZE } from '@/test/support/renderApp';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard } from 'react-native';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

describe('lock screen', () => {
	it('is already rendered when the splash screen hides', async () => {
		const renderedAtHide = [];
		const splash = { hide: () => renderedAtHide.push(queryLockScreen() !== null) };

		await renderAppWithLock({ outcome: 'pending', overrides: { splash } });

		expect(renderedAtHide).toEqual([true]);
	});

	it('offers only the icon and Unlock, and prompts automatically', async () => {
		const { services } = await renderAppWithLock({ outcome: 'pending' });

		expect(screen.getByLabelText('Dentary')).toBeOnTheScreen();
		expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
		expect(services.biometrics.promptCount).toBe(1);
	});

	it.each(['cancelled', 'failed', 'lockout', 'rejected'])(
		'offers Try again and the passcode after a prompt with the outcome %s',
		async (outcome) => {
			await renderAppWithLock({ outcome });

			expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
			expect(screen.getByText(/the prompt offers your device passcode/)).toBeOnTheScreen();
		},
	);

	it('explains a lockout', async () => {
		await renderAppWithLock({ outcome: 'lockout' });

		expect(screen.getByText('Too many failed attempts.')).toBeOnTheScreen();
	});
});

describe('background cover', () => {
	it('covers the content until the app returns', async () => {
		const { services } = await renderAppWithLock();

		await runExternalEvent(() => services.appState.setState('background'));
		expect(screen.getByTestId('lock-cover')).toBeOnTheScreen();

		await runExternalEvent(() => services.appState.setState('active'));
		expect(screen.queryByTestId('lock-cover')).toBeNull();
	});

	it('is absent with the lock off', async () => {
		const { services } = await renderApp();

		await runExternalEvent(() => services.appState.setState('background'));

		expect(screen.queryByTestId('lock-cover')).toBeNull();
	});
});

describe('content beneath the lock', () => {
	it('ignores touches', async () => {
		await renderAppWithLock({ outcome: 'cancelled' });

		await runExternalEvent(() =>
			fireEvent.press(screen.getByLabelText('Settings', INCLUDE_HIDDEN)),
		);

		expect(screen).toHavePathname('/');
	});

	it('hides a route that a link opens, until the unlock', async () => {
		const { services } = await renderAppWithLock({ url: '/tooth/3', outcome: 'pending' });
		expect(screen.queryByText('#3 Upper right first molar')).toBeNull();

		await settlePrompt(services, 'success');

		expect(screen.getByText('#3 Upper right first molar')).toBeOnTheScreen();
	});

	it('loses the keyboard when the app locks', async () => {
		const { services } = await renderAppWithLock({ url: '/tooth/3/note' });
		const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

		await lockApp(services);

		expect(dismissKeyboard).toHaveBeenCalledTimes(1);
	});

	it('loses the keyboard when an input takes the focus', async () => {
		await renderAppWithLock({ url: '/tooth/3/note', outcome: 'cancelled' });
		const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

		fireEvent(screen.getByTestId('lockable-content', INCLUDE_HIDDEN), 'focus');

		expect(dismissKeyboard).toHaveBeenCalledTimes(1);
	});

	it('receives no click from a hardware keyboard', async () => {
		await renderAppWithLock({ outcome: 'cancelled' });
		const event = { stopPropagation: jest.fn() };

		fireEvent(screen.getByTestId('lockable-content', INCLUDE_HIDDEN), 'clickCapture', event);

		expect(event.stopPropagation).toHaveBeenCalledTimes(1);
	});

	it('hides an open dialog, and shows it again after the unlock', async () => {
		const { services } = await renderAppWithLock();
		await longPressControl(/^#17 /);

		await lockApp(services);
		expect(screen.queryByText('Mark as missing', INCLUDE_HIDDEN)).toBeNull();

		await settlePrompt(services, 'success');
		expect(getControl('Mark as missing')).toBeOnTheScreen();
	});

	it('hides the photo viewer, and shows it again after the unlock', async () => {
		const { services } = await renderAppWithLock({
			url: '/referrals',
			prepareData: async (database, fakes) =>
				addReferral(database, { photos: await createPhotos(fakes, 1) }),
		});
		await pressControl(/^Northgate Endodontics/);
		await pressControl(/^Photo 1/);

		await lockApp(services);
		expect(screen.queryByLabelText('Close photo', INCLUDE_HIDDEN)).toBeNull();

		await settlePrompt(services, 'success');
		expect(getControl('Close photo')).toBeOnTheScreen();
	});

	it('neither shows nor announces a toast until the unlock', async () => {
		const message = 'Could not hide your records in the app switcher';
		const privacyScreen = { setEnabled: () => Promise.reject(new Error('No current activity')) };
		const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
		const { services } = await renderAppWithLock({
			outcome: 'pending',
			overrides: { privacyScreen },
		});
		expect(screen.queryByText(message, INCLUDE_HIDDEN)).toBeNull();
		expect(announce).not.toHaveBeenCalled();

		await settlePrompt(services, 'success');

		expect(screen.getByText(message)).toBeOnTheScreen();
		expect(announce.mock.calls).toEqual([[message]]);
	});
});

describeOnPlatform('android', 'back button', () => {
	function pressBackButton() {
		return runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
	}

	it('navigates only after the unlock', async () => {
		const { services } = await renderAppWithLock({ url: '/about', outcome: 'pending' });

		await pressBackButton();
		expect(screen).toHavePathname('/about');

		await settlePrompt(services, 'success');
		await pressBackButton();
		expect(screen).toHavePathname('/');
	});

	it('does not reach a handler that a linked route subscribes after the lock', async () => {
		const { services } = await renderAppWithLock({
			url: '/treatments',
			windowSize: TABLET_SIZE,
			prepareData: (database) => addTreatment(database, { procedureName: 'Crown' }),
		});
		await pressControl(/^Crown/);
		await runExternalEvent(() => router.navigate('/settings'));
		await lockApp(services);

		await runExternalEvent(() => router.navigate('/treatments'));
		await pressBackButton();
		await settlePrompt(services, 'success');

		expect(getControl(/^Crown.*, selected$/)).toBeOnTheScreen();
	});
});
