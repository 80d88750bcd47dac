import { Button } from '@/components/ui/button';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { useIsLocked } from '@/context/LockContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import * as AlertDialogPrimitive from '@rn-primitives/alert-dialog';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A centred dialog, open while it is mounted. `children` sit between the message and the cancel
 * button. They unmount while the app is locked, so their state belongs in the caller.
 * Without `onCancel` there is no cancel button, and Android's back button does nothing.
 */
export function AlertDialog({ title, message, cancelLabel = 'Cancel', onCancel, children }) {
	const isLocked = useIsLocked();
	const insets = useSafeAreaInsets();
	// The primitive's back handler keeps the callback of its first render.
	const handleCancel = useLatestCallback(() => onCancel?.());
	const scrollViewRef = useRef(null);

	// The keyboard shrinks the dialog, whose field and buttons are at its end.
	useEffect(() => {
		const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
			scrollViewRef.current?.scrollToEnd(),
		);
		return () => subscription.remove();
	}, []);

	return (
		<AlertDialogPrimitive.Root open={!isLocked} onOpenChange={handleCancel} className="absolute">
			<AlertDialogPrimitive.Portal>
				<Scrim justifyContent="center">
					<View
						className="shrink items-center px-5"
						style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
					>
						<AlertDialogPrimitive.Content
							collapsable={false}
							// A new title is a new step: it scrolls to the top and takes the screen reader's focus.
							key={title}
							className="w-full max-w-[400px] shrink rounded-[20px] border border-border bg-background"
						>
							<ScrollView
								ref={scrollViewRef}
								contentContainerClassName="gap-2.5 p-5"
								keyboardShouldPersistTaps="handled"
							>
								<AlertDialogPrimitive.Title asChild>
									<Text role="heading" variant="display">
										{title}
									</Text>
								</AlertDialogPrimitive.Title>
								<AlertDialogPrimitive.Description asChild>
									<Text className="mb-2 text-muted-foreground">{message}</Text>
								</AlertDialogPrimitive.Description>
								{children}
								{onCancel && (
									<Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
								)}
							</ScrollView>
						</AlertDialogPrimitive.Content>
					</View>
				</Scrim>
			</AlertDialogPrimitive.Portal>
		</AlertDialogPrimitive.Root>
	);
}
