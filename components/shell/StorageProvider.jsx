import FailureScreen from '@/components/shell/FailureScreen';
import { DatabaseContext } from '@/context/DatabaseContext';
import { useAppStartup } from '@/hooks/useAppStartup';
import { QueryClientProvider } from '@tanstack/react-query';

const DATABASE_TOO_NEW_TEXT = {
	title: 'Update Dentary',
	message:
		'Your records were saved by a newer version. Nothing has been changed: update the app to open them.',
};

const OPEN_FAILED_TEXT = {
	title: 'Could not open your records',
	message:
		'Nothing has been changed or deleted. Check that this device has free space, then try again.',
};

/** Renders its children once the database is open; until then the splash screen stays up. */
export default function StorageProvider({ children }) {
	const { isLoading, storage, error, retry } = useAppStartup();

	if (isLoading) return null;
	if (error) {
		const text = error.code === 'DATABASE_TOO_NEW' ? DATABASE_TOO_NEW_TEXT : OPEN_FAILED_TEXT;
		return <FailureScreen {...text} onRetry={retry} />;
	}
	return (
		<DatabaseContext value={storage.database}>
			<QueryClientProvider client={storage.queryClient}>{children}</QueryClientProvider>
		</DatabaseContext>
	);
}
