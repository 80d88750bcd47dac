import { createStore } from 'zustand/vanilla';

const LOCK_TIMEOUT_MS = 60_000;
const UNLOCK_PROMPT_MESSAGE = 'Unlock Dentary';

const LOCKED_STATE = { isLocked: true, isPromptDue: true, unlockOutcome: null };
const UNLOCKED_STATE = { isLocked: false, isPromptDue: false, unlockOutcome: null };

/** A negative duration means that the clock was set back, so the real duration is unknown. */
function hasTimedOut(backgroundedAt, now) {
	const elapsedMs = now - backgroundedAt;
	return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}

/**
 * Creates the lock state of one app launch. With `isEnabled` it starts locked.
 * - `backgroundedAt` is the start of the timeout, and null in the foreground.
 * - `capability` is the result of `biometrics.getCapability`, and null while it is unknown.
 * - `unlockOutcome` is how this lock's last prompt ended, and null before the first.
 * - `isPasscodeRemoved` is set when the app opened because the device has no passcode.
 * @param {{ appState: object, biometrics: object, clock: object }} services
 * @param {boolean} isEnabled The stored lock setting.
 * @returns {import('zustand').StoreApi<object>}
 */
export function createLockStore({ appState, biometrics, clock }, isEnabled) {
	return createStore((set, get) => {
		const isActive = () => appState.getState() === 'active';

		async function refreshCapability() {
			const capability = await biometrics.getCapability().catch(() => null);
			set({ capability });
			return capability;
		}

		// Android's passcode screen backgrounds the app, and its result can precede the return.
		function restartTimeout() {
			if (get().backgroundedAt !== null) set({ backgroundedAt: clock.getNow() });
		}

		async function authenticate(promptMessage) {
			set({ isAuthenticating: true });
			const outcome = await biometrics.authenticate({ promptMessage }).catch(() => 'failed');
			if (outcome === 'success') {
				restartTimeout();
				set(UNLOCKED_STATE);
			}
			set({ isAuthenticating: false });
			return outcome;
		}

		async function promptToUnlock() {
			set({ isPromptDue: false });
			const outcome = await authenticate(UNLOCK_PROMPT_MESSAGE);
			if (outcome === 'success') return;
			// A timeout that passed during this prompt must not start another prompt.
			restartTimeout();
			set({ isPromptDue: false, unlockOutcome: outcome });
		}

		/** Reads the capability, then does whatever the lock needs the foreground for. */
		async function resumeLock() {
			if (!isActive()) return;
			const capability = await refreshCapability();
			if (!isActive() || get().isAuthenticating) return;

			if (get().isEnabled && capability?.hasPasscode === false) {
				set({ ...UNLOCKED_STATE, isPasscodeRemoved: true });
			} else if (get().isPromptDue) {
				await promptToUnlock();
			}
		}

		function handleAppStateChange(nextState) {
			const { backgroundedAt } = get();
			if (nextState === 'background') set({ backgroundedAt: backgroundedAt ?? clock.getNow() });
			if (nextState !== 'active') return;

			const shouldLock =
				get().isEnabled && backgroundedAt !== null && hasTimedOut(backgroundedAt, clock.getNow());
			// One update, so that no render has neither the cover nor the lock screen.
			set({ backgroundedAt: null, ...(shouldLock && LOCKED_STATE) });
			resumeLock();
		}

		return {
			...(isEnabled ? LOCKED_STATE : UNLOCKED_STATE),
			isEnabled,
			isAuthenticating: false,
			isPasscodeRemoved: false,
			backgroundedAt: null,
			capability: null,

			/** Follows the app state, and returns a function that unsubscribes. */
			subscribeToAppState() {
				resumeLock();
				return appState.subscribe(handleAppStateChange);
			},

			setIsEnabled(nextIsEnabled) {
				set({ isEnabled: nextIsEnabled, ...(!nextIsEnabled && UNLOCKED_STATE) });
			},

			requestUnlock() {
				set({ isPromptDue: get().isLocked });
				return resumeLock();
			},

			/**
			 * Prompts before the lock setting changes to `nextIsEnabled`.
			 * @returns {Promise<'success' | 'cancelled' | 'failed' | 'lockout' | 'declined'>}
			 */
			async authorizeChange(nextIsEnabled) {
				if (get().isAuthenticating) return 'cancelled';
				const outcome = await authenticate(`Turn ${nextIsEnabled ? 'on' : 'off'} Dentary’s lock`);
				// The app may have locked while this prompt was open.
				resumeLock();
				if (!nextIsEnabled) return outcome;

				// iOS reports a declined Face ID permission only through the capability.
				const capability = await refreshCapability();
				if (capability === null) return 'failed';
				return capability.hasHardware && capability.isEnrolled ? outcome : 'declined';
			},

			dismissPasscodeNotice: () => set({ isPasscodeRemoved: false }),
		};
	});
}
