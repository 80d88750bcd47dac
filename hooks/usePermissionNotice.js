import { useConfirmation } from '@/context/ConfirmationContext';
import { useServices } from '@/context/ServicesContext';

/** Returns a function that explains a denied permission and offers the system settings. */
export function usePermissionNotice() {
	const { links } = useServices();
	const requestConfirmation = useConfirmation();

	return async function showPermissionNotice(title, message) {
		const options = { title, message, actionLabel: 'Open settings', cancelLabel: 'Not now' };
		if (await requestConfirmation(options)) links.openSystemSettings();
	};
}
