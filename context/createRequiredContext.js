import { createContext, useContext } from 'react';

/**
 * Creates a context and a hook that throws when no provider is above it.
 * @param {string} contextName Names the context in the error.
 * @returns {[import('react').Context<any>, () => any]}
 */
export function createRequiredContext(contextName) {
	const Context = createContext(null);

	function useRequiredContext() {
		const value = useContext(Context);
		if (value === null) throw new Error(`${contextName} has no provider above this component`);
		return value;
	}

	return [Context, useRequiredContext];
}
