import { updateSettings } from '@/database/settings';
import { runExternalEvent } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

/** Takes renderApp's options, and launches with the lock on. Prompts end with `outcome`. */
export function renderAppWithLock({ outcome = 'success', prepareData, ...options } = {}) {
	return renderApp({
		...options,
		prepareData: async (database, services) => {
			await updateSettings(database, { lockEnabled: true });
			services.biometrics.setOutcome(outcome);
			await prepareData?.(database, services);
		},
	});
}

export async function simulateBackground({ appState, clock }, seconds) {
	await runExternalEvent(() => appState.setState('background'));
	clock.advance(seconds * 1000);
	await runExternalEvent(() => appState.setState('active'));
}

/** Locks the app by its timeout, and leaves the prompt open. */
export function lockApp(services) {
	services.biometrics.setOutcome('pending');
	return simulateBackground(services, 61);
}

export function settlePrompt({ biometrics }, outcome) {
	return runExternalEvent(() => biometrics.settlePrompt(outcome));
}

export function queryLockScreen() {
	return screen.queryByRole('heading', { name: 'Dentary is locked' });
}
