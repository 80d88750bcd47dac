import AppThemeProvider from '@/components/shell/AppThemeProvider';
import { EmptyState } from '@/components/ui/empty-state';
import { useHideSplash } from '@/hooks/useHideSplash';

/** Replaces the whole app, so it depends on neither the database nor the settings. */
export default function FailureScreen({ title, message, onRetry }) {
	useHideSplash();

	return (
		<AppThemeProvider appearance="system">
			<EmptyState
				icon="alert-triangle"
				title={title}
				message={message}
				actionLabel="Try again"
				onAction={onRetry}
			/>
		</AppThemeProvider>
	);
}
