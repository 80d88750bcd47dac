import PhotoGrid from '@/components/photos/PhotoGrid';
import PhotoViewer from '@/components/photos/PhotoViewer';
import { useState } from 'react';
import { View } from 'react-native';

export default function ToothPhotos({ photos }) {
	const [viewerIndex, setViewerIndex] = useState(null);

	return (
		<View className="pb-2.5">
			<PhotoGrid photos={photos} onPhotoPress={setViewerIndex} />
			{photos[viewerIndex] && (
				<PhotoViewer photos={photos} index={viewerIndex} onIndexChange={setViewerIndex} />
			)}
		</View>
	);
}
