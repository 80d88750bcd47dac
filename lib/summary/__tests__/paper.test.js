import { getPaperSize } from '@/lib/summary/paper';

describe('getPaperSize', () => {
	it.each(['US', 'CA', 'MX', 'PH'])('returns Letter for %s', (regionCode) => {
		expect(getPaperSize(regionCode)).toEqual({ name: 'US Letter', width: 612, height: 792 });
	});

	it.each(['GB', 'DE', 'BR', 'IN'])('returns A4 for %s', (regionCode) => {
		expect(getPaperSize(regionCode)).toEqual({ name: 'A4', width: 595, height: 842 });
	});
});
