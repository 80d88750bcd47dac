import { Button } from '@/components/ui/button';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { useIsLocked } from '@/context/LockContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A centred dialog, open while it is mounted. `children` sit between the message and the cancel
 * button. They unmount while the app is locked, so their state belongs in the caller.
 */
export function AlertDialog({ title, message, cancelLabel = 'Cancel', onCancel, children }) {
	const isLocked = useIsLocked();
	const insets = useSafeAreaInsets();
	// The primitive's back handler keeps the callback of its first render.
	const handleCancel = useLatestCallback(onCancel);

	return (
		<AlertDialogPrimitive.Root open={!isLocked} onOpenChange={handleCancel} className="absolute">
			<AlertDialogPrimitive.Portal>
				<Scrim justifyContent="center">
					<View
						className="shrink items-center px-5"
						style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
					>
						<AlertDialogPrimitive.Content className="w-full max-w-[400px] shrink rounded-[20px] border border-border bg-background">
							<ScrollView
								contentContainerClassName="gap-2.5 p-5"
								keyboardShouldPersistTaps="handled"
							>
								<AlertDialogPrimitive.Title asChild>
									<Text variant="display">{title}</Text>
								</AlertDialogPrimitive.Title>
								<AlertDialogPrimitive.Description asChild>
									<Text className="mb-2 text-muted-foreground">{message}</Text>
								</AlertDialogPrimitive.Description>
								{children}
								<Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
							</ScrollView>
						</AlertDialogPrimitive.Content>
					</View>
				</Scrim>
			</AlertDialogPrimitive.Portal>
		</AlertDialogPrimitive.Root>
	);
}
