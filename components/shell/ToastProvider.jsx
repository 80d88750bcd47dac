import { Toast } from '@/components/ui/toast';
import { useIsLocked } from '@/context/LockContext';
import { ToastContext } from '@/context/ToastContext';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

/** Shows one toast at a time. While the app is locked, a toast waits for the unlock. */
export default function ToastProvider({ children }) {
	const isLocked = useIsLocked();
	const [toast, setToast] = useState(null);
	const toastActions = {
		showToast: (message) => setToast({ message, isError: false }),
		showErrorToast: (message) => setToast({ message, isError: true }),
	};

	useEffect(() => {
		if (toast === null || isLocked) return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const duration = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
		const timerId = setTimeout(() => setToast(null), duration);
		return () => clearTimeout(timerId);
	}, [isLocked, toast]);

	return (
		<ToastContext value={toastActions}>
			{children}
			{toast && !isLocked && <Toast message={toast.message} isError={toast.isError} />}
		</ToastContext>
	);
}
