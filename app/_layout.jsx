import AppShell from '@/components/shell/AppShell';
import FailureScreen from '@/components/shell/FailureScreen';
import StorageProvider from '@/components/shell/StorageProvider';
import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FORM_ROUTES = ['treatment/[id]', 'referral/[id]', 'provider/[id]', 'tooth/[id]/note'];

// A route opened by a link gets the tabs beneath it, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }) {
	return (
		<FailureScreen
			title="Something went wrong"
			message="Your saved records are safe. Try again, or close Dentary and reopen it."
			onRetry={retry}
		/>
	);
}

export default function RootLayout() {
	const isMotionReduced = useReducedMotion();
	const insets = useSafeAreaInsets();
	const contentStyle = { paddingLeft: insets.left, paddingRight: insets.right };
	const formOptions = {
		animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
		animationDuration: 300,
		gestureEnabled: false,
	};

	return (
		<StorageProvider>
			<AppShell>
				<Stack screenOptions={{ headerShown: false, contentStyle }}>
					<Stack.Screen name="(tabs)" />
					{FORM_ROUTES.map((name) => (
						<Stack.Screen key={name} name={name} options={formOptions} />
					))}
				</Stack>
			</AppShell>
		</StorageProvider>
	);
}
