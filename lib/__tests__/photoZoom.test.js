import { clampZoomOffset, getFocalOffset, getIndexAfterSwipe } from '@/lib/photoZoom';

const PHOTO = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 800 };

describe('clampZoomOffset', () => {
	it('stops at the edge of the photo, and centres an axis that still fits', () => {
		expect(clampZoomOffset({ x: 999, y: 999 }, 2, PHOTO, VIEWPORT)).toEqual({ x: 200, y: 0 });
	});
});

describe('getFocalOffset', () => {
	it('keeps the point under the fingers still', () => {
		expect(getFocalOffset({ x: 0, y: 0 }, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({
			x: -100,
			y: 0,
		});
	});
});

describe('getIndexAfterSwipe', () => {
	it.each([
		['stays after a short, slow drag', { translationX: -40, velocityX: 0 }, 1, 1],
		['advances after a long drag', { translationX: -200, velocityX: 0 }, 1, 2],
		['goes back after a short, fast drag', { translationX: 40, velocityX: 900 }, 1, 0],
		['stays on the last photo', { translationX: -200, velocityX: 0 }, 2, 2],
	])('%s', (_title, swipe, index, expectedIndex) => {
		expect(getIndexAfterSwipe(swipe, index, 3, 400)).toBe(expectedIndex);
	});
});
