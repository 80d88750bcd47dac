import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { getPhotoUri } from '@/lib/storagePaths';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with a stored photo, or with a placeholder when the file cannot be shown. */
export default function PhotoImage({ fileName, ...imageProps }) {
	const { files } = useServices();
	const [failedFileName, setFailedFileName] = useState(null);

	if (failedFileName === fileName) {
		return (
			<View className="flex-1 items-center justify-center gap-1.5 bg-card p-1">
				<Icon name="image" size={22} color="mutedForeground" />
				<Text
					variant="caption"
					maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
					className="text-center"
				>
					Photo not available
				</Text>
			</View>
		);
	}
	return (
		<Image
			testID="photo-image"
			source={{ uri: files.getDisplayUri(getPhotoUri(files, fileName)) }}
			accessibilityLabel=""
			// The default disk cache would keep a copy after the photo is deleted.
			cachePolicy="memory"
			recyclingKey={fileName}
			onError={() => setFailedFileName(fileName)}
			style={StyleSheet.absoluteFill}
			{...imageProps}
		/>
	);
}
