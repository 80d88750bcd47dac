import {
	findNearestTooth,
	getChartScale,
	getToothLayout,
	TOOTH_LAYOUTS,
} from '@/lib/chartGeometry';

describe('getToothLayout', () => {
	it.each([
		[1, 'left', 'top'],
		[16, 'right', 'top'],
		[17, 'right', 'bottom'],
		[32, 'left', 'bottom'],
	])('puts tooth %i at the %s of the screen, in the %s half', (toothNumber, side, half) => {
		const { x, y } = getToothLayout(toothNumber).center;

		expect([x < 179 ? 'left' : 'right', y < 290 ? 'top' : 'bottom']).toEqual([side, half]);
	});

	it('leaves room for 20-unit buttons that do not overlap', () => {
		const separations = TOOTH_LAYOUTS.slice(1).map(({ center }, index) => {
			const previous = TOOTH_LAYOUTS[index].center;
			return Math.max(Math.abs(center.x - previous.x), Math.abs(center.y - previous.y));
		});

		expect(Math.min(...separations)).toBeGreaterThan(20);
	});
});

describe('findNearestTooth', () => {
	it('selects a tooth from its number, outside the arch', () => {
		expect(findNearestTooth({ x: 165, y: 12 })).toBe(8);
	});

	it('selects nothing far from every tooth', () => {
		expect(findNearestTooth({ x: 0, y: 0 })).toBeNull();
	});
});

describe('getChartScale', () => {
	it('fits the tighter dimension', () => {
		expect(getChartScale({ width: 390, height: 290 })).toBe(0.5);
	});
});
