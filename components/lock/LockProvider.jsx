import { createLockStore } from '@/context/createLockStore';
import { LockContext } from '@/context/LockContext';
import { useServices } from '@/context/ServicesContext';
import { useEffect, useState } from 'react';

/** Creates the lock store before the first render of its children, so they start out locked. */
export default function LockProvider({ isEnabled, children }) {
	const services = useServices();
	const [store] = useState(() => createLockStore(services, isEnabled));

	useEffect(() => store.getState().setIsEnabled(isEnabled), [isEnabled, store]);
	useEffect(() => store.getState().subscribeToAppState(), [store]);

	return <LockContext value={store}>{children}</LockContext>;
}
