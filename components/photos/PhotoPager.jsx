import PhotoImage from '@/components/photos/PhotoImage';
import { usePhotoGestures } from '@/hooks/usePhotoGestures';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

/** Shows the photo at `index`, with its neighbours mounted so that a swipe reveals them. */
export default function PhotoPager({ photos, index, viewport, onIndexChange }) {
	const { gesture, pagerStyle, zoomStyle } = usePhotoGestures({
		photos,
		index,
		viewport,
		onIndexChange,
	});

	function renderPage(photo, pageIndex) {
		if (Math.abs(pageIndex - index) > 1) return null;
		return (
			<View
				key={photo.id}
				className="absolute overflow-hidden"
				style={{ ...viewport, left: pageIndex * viewport.width }}
			>
				<Animated.View style={[viewport, zoomStyle]}>
					{/* Downscaling to the viewport would blur an X-ray as soon as it is zoomed. */}
					<PhotoImage fileName={photo.fileName} contentFit="contain" allowDownscaling={false} />
				</Animated.View>
			</View>
		);
	}

	return (
		<GestureDetector gesture={gesture}>
			<View testID="photo-pager" collapsable={false} className="overflow-hidden" style={viewport}>
				<Animated.View style={[viewport, { pointerEvents: 'none' }, pagerStyle]}>
					{photos.map(renderPage)}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}
