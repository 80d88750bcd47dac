import { useLayoutEffect, useRef } from 'react';

/**
 * Returns a stable function that calls the most recent `callback`, without arguments.
 * @param {() => void} callback
 */
export function useLatestCallback(callback) {
	const callbackRef = useRef(callback);

	useLayoutEffect(() => {
		callbackRef.current = callback;
	});

	return () => callbackRef.current();
}
