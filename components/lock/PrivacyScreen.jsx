import { useLockState } from '@/context/LockContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useEffect, useEffectEvent } from 'react';

/** Hides the content in the app switcher while the lock is on. */
export default function PrivacyScreen() {
	const { privacyScreen } = useServices();
	const { showErrorToast } = useToast();
	const isEnabled = useLockState((state) => state.isEnabled);
	const reportFailure = useEffectEvent(() =>
		showErrorToast('Could not hide your records in the app switcher'),
	);

	useEffect(() => {
		if (!isEnabled) return;
		privacyScreen.setEnabled(true).catch(() => reportFailure());
		return () => {
			// A failure here exposes nothing: the protection lasts until the app restarts.
			privacyScreen.setEnabled(false).catch(() => {});
		};
	}, [isEnabled, privacyScreen]);

	return null;
}
