// These functions run inside gesture callbacks on the UI thread, so each is a worklet.

/**
 * Limits a zoomed photo's offset so that no edge moves inside the viewport.
 * @param {{ x: number, y: number }} offset From the centred position, in points.
 * @param {number} scale 1 fits the photo to the viewport.
 * @param {{ width: number, height: number }} photo In pixels.
 * @param {{ width: number, height: number }} viewport In points.
 * @returns {{ x: number, y: number }}
 */
export function clampZoomOffset(offset, scale, photo, viewport) {
	'worklet';
	const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
	const maxX = Math.max(0, (photo.width * fitScale * scale - viewport.width) / 2);
	const maxY = Math.max(0, (photo.height * fitScale * scale - viewport.height) / 2);
	return {
		x: Math.min(maxX, Math.max(-maxX, offset.x)),
		y: Math.min(maxY, Math.max(-maxY, offset.y)),
	};
}

/**
 * Returns the offset that keeps the point under the fingers still while the scale changes.
 * @param {{ x: number, y: number }} offset The current offset.
 * @param {number} scaleRatio The new scale divided by the current one.
 * @param {{ x: number, y: number }} focalPoint From the viewport's top left corner.
 * @param {{ width: number, height: number }} viewport
 * @returns {{ x: number, y: number }}
 */
export function getFocalOffset(offset, scaleRatio, focalPoint, viewport) {
	'worklet';
	const focalX = focalPoint.x - viewport.width / 2;
	const focalY = focalPoint.y - viewport.height / 2;
	return {
		x: focalX + (offset.x - focalX) * scaleRatio,
		y: focalY + (offset.y - focalY) * scaleRatio,
	};
}

/**
 * Returns the index of the photo to show after a horizontal swipe.
 * @param {{ translationX: number, velocityX: number }} swipe In points, and points per second.
 * @param {number} index The current photo.
 * @param {number} photoCount
 * @param {number} viewportWidth
 * @returns {number}
 */
export function getIndexAfterSwipe({ translationX, velocityX }, index, photoCount, viewportWidth) {
	'worklet';
	const projectedDistance = translationX + velocityX * 0.2;
	if (Math.abs(projectedDistance) < viewportWidth / 3) return index;
	return Math.min(photoCount - 1, Math.max(0, index - Math.sign(projectedDistance)));
}
