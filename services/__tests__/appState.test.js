import { createAppStateService } from '@/services/appState';
import { AppState } from 'react-native';

const appState = createAppStateService();

describe('getState', () => {
	it('reads the state at the time of the call', () => {
		AppState.currentState = 'background';

		expect(appState.getState()).toBe('background');
	});
});

describe('subscribe', () => {
	it('registers the listener for state changes', () => {
		const listener = jest.fn();

		appState.subscribe(listener);

		expect(AppState.addEventListener).toHaveBeenLastCalledWith('change', listener);
	});

	it('returns a function that removes the subscription', () => {
		const remove = jest.fn();
		AppState.addEventListener.mockReturnValueOnce({ remove });
		const unsubscribe = appState.subscribe(jest.fn());

		unsubscribe();

		expect(remove).toHaveBeenCalledTimes(1);
	});
});
