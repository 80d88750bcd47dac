export function createFakeAppState() {
	const listeners = new Set();
	let state = 'active';

	return {
		getState: () => state,
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		/** @param {'active' | 'inactive' | 'background'} nextState */
		setState(nextState) {
			state = nextState;
			[...listeners].forEach((listener) => listener(nextState));
		},
	};
}
