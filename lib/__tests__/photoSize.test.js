import { getScaledSize } from '@/lib/photoSize';

describe('getScaledSize', () => {
	it('limits the width of a landscape photo to 2000', () => {
		expect(getScaledSize({ width: 4032, height: 3024 })).toEqual({ width: 2000, height: 1500 });
	});

	it('limits the height of a portrait photo to 2000', () => {
		expect(getScaledSize({ width: 3024, height: 4032 })).toEqual({ width: 1500, height: 2000 });
	});

	it('does not upscale', () => {
		expect(getScaledSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
	});

	it('rounds to whole pixels', () => {
		expect(getScaledSize({ width: 3000, height: 1000 })).toEqual({ width: 2000, height: 667 });
	});

	it('keeps the short side at 1 pixel or more', () => {
		expect(getScaledSize({ width: 10000, height: 1 })).toEqual({ width: 2000, height: 1 });
	});
});
