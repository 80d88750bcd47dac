import { Toast } from '@/components/ui/toast';
import { ToastContext } from '@/context/ToastContext';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

export default function ToastProvider({ children }) {
	const [toast, setToast] = useState(null);
	const toastActions = {
		showToast: (message) => setToast({ message, isError: false }),
		showErrorToast: (message) => setToast({ message, isError: true }),
	};

	useEffect(() => {
		if (toast === null) return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const duration = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
		const timerId = setTimeout(() => setToast(null), duration);
		return () => clearTimeout(timerId);
	}, [toast]);

	return (
		<ToastContext value={toastActions}>
			{children}
			{toast && <Toast message={toast.message} isError={toast.isError} />}
		</ToastContext>
	);
}
