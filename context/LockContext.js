import { createRequiredContext } from '@/context/createRequiredContext';
import { useStore } from 'zustand';

const [LockContext, useLockStore] = createRequiredContext('LockContext');

/** Provides the store from createLockStore. */
export { LockContext };

/**
 * Returns one value or action of the lock store.
 * @param {(state: object) => any} selector
 */
export function useLockState(selector) {
	return useStore(useLockStore(), selector);
}

export function useIsLocked() {
	return useLockState((state) => state.isLocked);
}
