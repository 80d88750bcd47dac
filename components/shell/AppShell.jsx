import AppThemeProvider from '@/components/shell/AppThemeProvider';
import ConfirmationProvider from '@/components/shell/ConfirmationProvider';
import ToastProvider from '@/components/shell/ToastProvider';
import TodayProvider from '@/components/shell/TodayProvider';
import { useHideSplash } from '@/hooks/useHideSplash';
import { useSettings } from '@/hooks/useSettings';
import { PortalHost } from '@rn-primitives/portal';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Provides what every screen shares, and the layers above the screens: dialogs and toasts. */
export default function AppShell({ children }) {
	const { appearance } = useSettings();
	useHideSplash();

	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<AppThemeProvider appearance={appearance}>
					<TodayProvider>
						<ToastProvider>
							<ConfirmationProvider>
								{children}
								<PortalHost />
							</ConfirmationProvider>
						</ToastProvider>
					</TodayProvider>
				</AppThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
