import LockBoundary from '@/components/lock/LockBoundary';
import LockProvider from '@/components/lock/LockProvider';
import PasscodeRemovedNotice from '@/components/lock/PasscodeRemovedNotice';
import PrivacyScreen from '@/components/lock/PrivacyScreen';
import AppThemeProvider from '@/components/shell/AppThemeProvider';
import ConfirmationProvider from '@/components/shell/ConfirmationProvider';
import OverlayHost from '@/components/shell/OverlayHost';
import ToastProvider from '@/components/shell/ToastProvider';
import TodayProvider from '@/components/shell/TodayProvider';
import { ToothNotationContext } from '@/context/ToothNotationContext';
import { useHideSplash } from '@/hooks/useHideSplash';
import { useSettings } from '@/hooks/useSettings';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Provides what every screen shares, and the layers above the screens: dialogs, toasts, the lock. */
export default function AppShell({ children }) {
	const { appearance, lockEnabled, toothNotation } = useSettings();
	useHideSplash();

	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<AppThemeProvider appearance={appearance}>
					<LockProvider isEnabled={lockEnabled}>
						<LockBoundary>
							<ToothNotationContext value={toothNotation}>
								<TodayProvider>
									<ToastProvider>
										<OverlayHost>
											<ConfirmationProvider>
												{children}
												<PrivacyScreen />
												<PasscodeRemovedNotice />
											</ConfirmationProvider>
										</OverlayHost>
									</ToastProvider>
								</TodayProvider>
							</ToothNotationContext>
						</LockBoundary>
					</LockProvider>
				</AppThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
