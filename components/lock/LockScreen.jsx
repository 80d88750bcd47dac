import { AppIcon } from '@/components/ui/app-icon';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLockState } from '@/context/LockContext';
import { AUTHENTICATION_FAILURE_MESSAGES, getUnlockInstruction } from '@/lib/lockText';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export default function LockScreen() {
	const insets = useSafeAreaInsets();
	const capability = useLockState((state) => state.capability);
	const isAuthenticating = useLockState((state) => state.isAuthenticating);
	const unlockOutcome = useLockState((state) => state.unlockOutcome);
	const requestUnlock = useLockState((state) => state.requestUnlock);
	const isRetry = unlockOutcome !== null;
	const failureMessage = !isAuthenticating && AUTHENTICATION_FAILURE_MESSAGES[unlockOutcome];

	return (
		<View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
			<ScrollView
				alwaysBounceVertical={false}
				contentContainerClassName="w-full max-w-[420px] grow gap-4 self-center px-5 py-6"
			>
				<View className="grow items-center justify-center gap-2">
					<AppIcon />
					<Text role="heading" variant="display" className="mt-4 text-center">
						Dentary is locked
					</Text>
					<Text className="max-w-[300px] text-center text-muted-foreground">
						{getUnlockInstruction(capability)}
					</Text>
				</View>
				{/* The minimum height keeps the icon in place when a failure appears. */}
				<View className="min-h-44 justify-end gap-3">
					{failureMessage && <Notice tone="destructive" message={failureMessage} />}
					{isRetry && capability?.isEnrolled && (
						<Text variant="secondary" className="text-center">
							If you are not recognised, the prompt offers your device passcode.
						</Text>
					)}
					<Button
						label={isRetry ? 'Try again' : 'Unlock'}
						icon="unlock"
						isBusy={isAuthenticating}
						onPress={() => requestUnlock()}
					/>
				</View>
			</ScrollView>
		</View>
	);
}
