import { MAX_PHOTO_SIDE_PIXELS } from '@/constants/limits';

/**
 * Returns the size at which a photo is stored.
 *
 * Keeps the aspect ratio, never upscales, and never rounds a side down to 0.
 *
 * @param {{ width: number, height: number }} size Size of the upright image, in pixels.
 * @returns {{ width: number, height: number }} No side is longer than MAX_PHOTO_SIDE_PIXELS.
 */
export function getScaledSize({ width, height }) {
	const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(width, height));
	const scaleSide = (side) => Math.max(1, Math.round(side * scale));

	return { width: scaleSide(width), height: scaleSide(height) };
}
