import { useLockState } from '@/context/LockContext';
import { useToast } from '@/context/ToastContext';
import { usePermissionNotice } from '@/hooks/usePermissionNotice';
import { useUpdateSettings } from '@/hooks/useSettings';
import { AUTHENTICATION_FAILURE_MESSAGES } from '@/lib/lockText';

/** Returns a function that turns the lock on or off after a successful authentication. */
export function useLockToggle() {
	const authorizeChange = useLockState((state) => state.authorizeChange);
	const { mutate: updateSettings } = useUpdateSettings();
	const { showErrorToast } = useToast();
	const showPermissionNotice = usePermissionNotice();

	return async function changeLockSetting(lockEnabled) {
		const outcome = await authorizeChange(lockEnabled);
		if (outcome === 'success') {
			updateSettings({ lockEnabled });
		} else if (outcome === 'declined') {
			showPermissionNotice(
				'Face unlock is not allowed',
				'The lock stays off. To use it, allow Face ID for Dentary in your device’s settings.',
			);
		} else if (outcome !== 'cancelled') {
			showErrorToast(AUTHENTICATION_FAILURE_MESSAGES[outcome]);
		}
	};
}
