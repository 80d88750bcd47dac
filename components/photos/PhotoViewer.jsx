import PhotoPager from '@/components/photos/PhotoPager';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { useIsLocked } from '@/context/LockContext';
import { ThemeContext, THEMES } from '@/context/ThemeContext';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useSharePhoto } from '@/hooks/usePhotos';
import * as DialogPrimitive from '@rn-primitives/dialog';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const BAR_HEIGHT = 56;

/**
 * Shows photos full screen, on black in both themes; open while it is mounted. `onIndexChange(null)`
 * closes it. With `onDelete`, which takes the index, it offers to delete the photo.
 */
export default function PhotoViewer({ photos, index, onIndexChange, onDelete }) {
	const isLocked = useIsLocked();
	const { width, height } = useSafeAreaFrame();
	const insets = useSafeAreaInsets();
	const { mutate: sharePhoto } = useSharePhoto();
	const handleClose = useLatestCallback(() => onIndexChange(null));
	const viewport = { width, height: height - insets.top - insets.bottom - 2 * BAR_HEIGHT };
	const barStyle = { height: BAR_HEIGHT, marginLeft: insets.left, marginRight: insets.right };

	const topBar = (
		<View className="flex-row items-center justify-between px-2" style={barStyle}>
			<IconButton icon="x" label="Close photo" variant="filled" onPress={handleClose} />
			<DialogPrimitive.Title asChild>
				<Text role="heading" variant="header" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}>
					{`${index + 1} of ${photos.length}`}
				</Text>
			</DialogPrimitive.Title>
			<IconButton icon="share" label="Share photo" onPress={() => sharePhoto(photos[index])} />
		</View>
	);

	const bottomBar = (
		<View className="flex-row items-center justify-between px-2" style={barStyle}>
			<IconButton
				icon="chevron-left"
				label="Previous photo"
				disabled={index === 0}
				onPress={() => onIndexChange(index - 1)}
			/>
			{onDelete && (
				<IconButton
					icon="trash-2"
					label="Delete photo"
					variant="destructive"
					onPress={() => onDelete(index)}
				/>
			)}
			<IconButton
				icon="chevron-right"
				label="Next photo"
				disabled={index === photos.length - 1}
				onPress={() => onIndexChange(index + 1)}
			/>
		</View>
	);

	return (
		<DialogPrimitive.Root open={!isLocked} onOpenChange={handleClose} className="absolute">
			<DialogPrimitive.Portal>
				<Overlay>
					<ThemeContext value={THEMES.dark}>
						<StatusBar style="light" />
						<View className="flex-1 bg-scrim" style={THEMES.dark.variables}>
							<DialogPrimitive.Content style={{ paddingTop: insets.top }}>
								{topBar}
								<PhotoPager
									photos={photos}
									index={index}
									viewport={viewport}
									onIndexChange={onIndexChange}
								/>
								{bottomBar}
							</DialogPrimitive.Content>
						</View>
					</ThemeContext>
				</Overlay>
			</DialogPrimitive.Portal>
		</DialogPrimitive.Root>
	);
}
