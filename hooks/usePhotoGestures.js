import { clampZoomOffset, getFocalOffset, getIndexAfterSwipe } from '@/lib/photoZoom';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const NO_OFFSET = { x: 0, y: 0 };

/**
 * Pinch and double-tap zoom, panning while zoomed, and swiping between photos otherwise.
 * @returns {{ gesture: object, pagerStyle: object, zoomStyle: object }} `pagerStyle` moves the row
 *   of pages, and `zoomStyle` the photo in each; pages swap only at scale 1.
 */
export function usePhotoGestures({ photos, index, viewport, onIndexChange }) {
	const photoCount = photos.length;
	const photoSize = { width: photos[index].width, height: photos[index].height };
	const photoId = photos[index].id;
	const scale = useSharedValue(1);
	const offset = useSharedValue(NO_OFFSET);
	const pagePosition = useSharedValue(index);

	useEffect(() => {
		scale.set(1);
		offset.set(NO_OFFSET);
		pagePosition.set(withTiming(index));
	}, [index, photoId, viewport.width, offset, pagePosition, scale]);

	function getZoomOffset(nextScale, focalPoint) {
		'worklet';
		const focalOffset = getFocalOffset(offset.get(), nextScale / scale.get(), focalPoint, viewport);
		return clampZoomOffset(focalOffset, nextScale, photoSize, viewport);
	}

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
		const nextScale = Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange));
		offset.set(getZoomOffset(nextScale, { x: focalX, y: focalY }));
		scale.set(nextScale);
	});

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(20)
		.onEnd(({ x, y }, isSuccessful) => {
			if (!isSuccessful) return;
			const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
			offset.set(withTiming(getZoomOffset(nextScale, { x, y })));
			scale.set(withTiming(nextScale));
		});

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY, numberOfPointers }) => {
			if (scale.get() > 1) {
				const movedOffset = { x: offset.get().x + changeX, y: offset.get().y + changeY };
				offset.set(clampZoomOffset(movedOffset, scale.get(), photoSize, viewport));
			} else if (numberOfPointers === 1) {
				pagePosition.set(pagePosition.get() - changeX / viewport.width);
			}
		})
		.onEnd(({ velocityX }) => {
			// Measured from the pager, so that a drag which panned a zoomed photo does not count.
			const translationX = (index - pagePosition.get()) * viewport.width;
			const nextIndex =
				scale.get() > 1 || translationX === 0
					? index
					: getIndexAfterSwipe({ translationX, velocityX }, index, photoCount, viewport.width);
			pagePosition.set(withTiming(nextIndex));
			scheduleOnRN(onIndexChange, nextIndex);
		});

	const pagerStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: -pagePosition.get() * viewport.width }],
	}));
	const zoomStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offset.get().x },
			{ translateY: offset.get().y },
			{ scale: scale.get() },
		],
	}));

	return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), pagerStyle, zoomStyle };
}
