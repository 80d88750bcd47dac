import { createLockStore } from '@/context/createLockStore';
import { createFakeAppState } from '@/test/fakes/appState';
import { createFakeBiometrics } from '@/test/fakes/biometrics';
import { createFakeClock } from '@/test/fakes/clock';

let appState;
let biometrics;
let clock;
let store;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
	jest.useFakeTimers();
	appState = createFakeAppState();
	biometrics = createFakeBiometrics();
	clock = createFakeClock();
	biometrics.setOutcome('pending');
});

async function launchStore({ isEnabled = true } = {}) {
	store = createLockStore({ appState, biometrics, clock }, isEnabled);
	store.getState().subscribeToAppState();
	await flushPromises();
}

async function settlePrompt(outcome) {
	biometrics.settlePrompt(outcome);
	await flushPromises();
}

async function launchUnlockedStore() {
	await launchStore();
	await settlePrompt('success');
	biometrics.promptCount = 0;
}

async function enterAppState(state, durationMs = 0) {
	appState.setState(state);
	await flushPromises();
	clock.advance(durationMs);
}

async function returnFromBackground(durationMs) {
	await enterAppState('background', durationMs);
	await enterAppState('active');
}

function getLockStatus() {
	return { isLocked: store.getState().isLocked, promptCount: biometrics.promptCount };
}

describe('launch', () => {
	it('is locked before any subscription', () => {
		expect(createLockStore({ appState, biometrics, clock }, true).getState().isLocked).toBe(true);
	});

	it('neither locks nor prompts with the lock off', async () => {
		await launchStore({ isEnabled: false });
		await returnFromBackground(61_000);

		expect(getLockStatus()).toEqual({ isLocked: false, promptCount: 0 });
	});

	it('defers the prompt of a background launch to the foreground', async () => {
		appState.setState('background');
		await launchStore();
		expect(biometrics.promptCount).toBe(0);

		await enterAppState('active');
		expect(biometrics.promptCount).toBe(1);
	});

	it('does not prompt when the app leaves while the capability loads', async () => {
		const launch = launchStore();
		appState.setState('background');
		await launch;

		expect(biometrics.promptCount).toBe(0);
	});

	it('stays locked and prompts when the capability cannot be read', async () => {
		biometrics.getCapability = () => Promise.reject(new Error('Service unavailable'));
		await launchStore();

		expect(getLockStatus()).toEqual({ isLocked: true, promptCount: 1 });
	});
});

describe('timeout', () => {
	it.each([
		[0, false],
		[59_999, false],
		[60_000, true],
		[-1, true],
	])('after %d ms in the background, isLocked is %s', async (durationMs, expected) => {
		await launchUnlockedStore();
		await returnFromBackground(durationMs);

		expect(store.getState().isLocked).toBe(expected);
	});

	it('does not count inactive time', async () => {
		await launchUnlockedStore();
		await enterAppState('inactive', 61_000);
		await enterAppState('active');

		expect(store.getState().isLocked).toBe(false);
	});

	it('runs from the first of two background events', async () => {
		await launchUnlockedStore();
		await enterAppState('background', 40_000);
		await enterAppState('inactive');
		await returnFromBackground(40_000);

		expect(store.getState().isLocked).toBe(true);
	});

	it('locks in the same update that ends the background state', async () => {
		await launchUnlockedStore();
		await enterAppState('background', 61_000);
		const hiddenStates = new Set();
		store.subscribe((state) => hiddenStates.add(state.isLocked || state.backgroundedAt !== null));

		await enterAppState('active');

		expect([...hiddenStates]).toEqual([true]);
	});
});

describe('unlock prompt', () => {
	describe.each([
		['success', false],
		['cancelled', true],
	])('with the outcome %s after 90 s on the passcode screen', (outcome, isLocked) => {
		it('is not repeated when the result precedes the return', async () => {
			await launchStore();
			await enterAppState('background', 90_000);
			await settlePrompt(outcome);
			await enterAppState('active');

			expect(getLockStatus()).toEqual({ isLocked, promptCount: 1 });
		});

		it('is not repeated when the result follows the return', async () => {
			await launchStore();
			await returnFromBackground(90_000);
			await settlePrompt(outcome);
			await returnFromBackground(1000);

			expect(getLockStatus()).toEqual({ isLocked, promptCount: 1 });
		});
	});

	it('locks again when the app stays in the background after a success', async () => {
		await launchStore();
		await enterAppState('background');
		await settlePrompt('success');
		await returnFromBackground(61_000);

		expect(getLockStatus()).toEqual({ isLocked: true, promptCount: 2 });
	});

	it('prompts again when a locked app returns after another timeout', async () => {
		await launchStore();
		await settlePrompt('cancelled');
		await returnFromBackground(61_000);

		expect(biometrics.promptCount).toBe(2);
	});

	it('opens one prompt for two simultaneous requests', async () => {
		await launchStore();
		await settlePrompt('cancelled');

		store.getState().requestUnlock();
		store.getState().requestUnlock();
		await flushPromises();

		expect(biometrics.promptCount).toBe(2);
	});
});

describe('authorizeChange', () => {
	it('opens one prompt for two simultaneous calls', async () => {
		await launchUnlockedStore();

		store.getState().authorizeChange(false);
		store.getState().authorizeChange(false);

		expect(biometrics.promptCount).toBe(1);
	});

	it('locks and prompts after an hour away from its cancelled prompt', async () => {
		await launchUnlockedStore();
		store.getState().authorizeChange(false);

		await enterAppState('background', 3_600_000);
		await settlePrompt('cancelled');
		await enterAppState('active');

		expect(getLockStatus()).toEqual({ isLocked: true, promptCount: 2 });
	});

	it('ends unlocked after a success that took 90 s on the passcode screen', async () => {
		await launchUnlockedStore();
		store.getState().authorizeChange(false);

		await returnFromBackground(90_000);
		await settlePrompt('success');

		expect(getLockStatus()).toEqual({ isLocked: false, promptCount: 1 });
	});
});
