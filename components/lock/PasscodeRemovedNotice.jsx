import { AlertDialog } from '@/components/ui/alert-dialog';
import { useLockState } from '@/context/LockContext';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useEffect } from 'react';

/** Turns the lock off and explains why, once the device has no passcode to authenticate with. */
export default function PasscodeRemovedNotice() {
	const isPasscodeRemoved = useLockState((state) => state.isPasscodeRemoved);
	const dismissPasscodeNotice = useLockState((state) => state.dismissPasscodeNotice);
	const { mutate: updateSettings } = useUpdateSettings();

	useEffect(() => {
		if (isPasscodeRemoved) updateSettings({ lockEnabled: false });
	}, [isPasscodeRemoved, updateSettings]);

	if (!isPasscodeRemoved) return null;
	return (
		<AlertDialog
			title="The lock is off"
			message="This device no longer has a passcode, so Dentary cannot check that it is you. Set a passcode and a face or fingerprint, then turn the lock on again in Settings."
			cancelLabel="OK"
			onCancel={dismissPasscodeNotice}
		/>
	);
}
