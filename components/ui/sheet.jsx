import { IconButton } from '@/components/ui/icon-button';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { useIsLocked } from '@/context/LockContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { mergeClasses } from '@/lib/classNames';
import * as DialogPrimitive from '@rn-primitives/dialog';
import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FRAME_STYLE = { width: '100%', maxWidth: 480, alignSelf: 'center', flexShrink: 1 };

/**
 * A picker that rises from the bottom, or is centred in a wide window; open while it is mounted.
 * `children` scroll above a fixed `footer`. Both render in the root portal host, outside the
 * caller's form and route contexts, and unmount while the app is locked.
 */
export function Sheet({ title, subtitle, footer, onClose, children }) {
	const isLocked = useIsLocked();
	const isWide = useIsWideLayout();
	const insets = useSafeAreaInsets();
	const marginTop = insets.top + 12;
	const marginBottom = isWide ? insets.bottom + 12 : 0;
	const maxHeight = useWindowDimensions().height - marginTop - marginBottom;
	// The primitive's back handler keeps the callback of its first render.
	const handleClose = useLatestCallback(onClose);

	useEffect(() => Keyboard.dismiss(), []);

	return (
		<DialogPrimitive.Root open={!isLocked} onOpenChange={handleClose} className="absolute">
			<DialogPrimitive.Portal>
				<Scrim justifyContent={isWide ? 'center' : 'flex-end'} onPress={handleClose}>
					<Animated.View
						entering={FadeInDown.duration(200)}
						style={[FRAME_STYLE, { marginTop, marginBottom }]}
					>
						<DialogPrimitive.Content
							collapsable={false}
							// The primitive's own handler claims every touch, which stops the content from scrolling.
							onStartShouldSetResponder={undefined}
							className={mergeClasses(
								'shrink border-border bg-background',
								isWide ? 'rounded-[20px] border' : 'rounded-t-[20px] border-t',
							)}
							style={{ maxHeight, paddingBottom: isWide ? 20 : insets.bottom + 16 }}
						>
							<View className="flex-row items-center gap-2 py-2 pl-5 pr-3">
								{/* On a phone the primitive ignores asChild and nests the text in its own. */}
								<View className="flex-1">
									<DialogPrimitive.Title asChild numberOfLines={2}>
										<Text role="heading" variant="header">
											{title}
										</Text>
									</DialogPrimitive.Title>
									{subtitle && (
										<Text variant="secondary" numberOfLines={1}>
											{subtitle}
										</Text>
									)}
								</View>
								<IconButton icon="x" label="Dismiss" variant="filled" onPress={handleClose} />
							</View>
							<ScrollView
								contentContainerClassName="gap-2.5 px-5"
								keyboardShouldPersistTaps="handled"
							>
								{children}
							</ScrollView>
							{footer && <View className="gap-2.5 px-5 pt-3">{footer}</View>}
						</DialogPrimitive.Content>
					</Animated.View>
				</Scrim>
			</DialogPrimitive.Portal>
		</DialogPrimitive.Root>
	);
}
