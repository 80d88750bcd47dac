import { buildBarChartLayout, formatGridlineAmount, getYearPage } from '@/lib/spendingChart';
import { DE_DE, EN_US } from '@/test/support/locales';

// The chart's width on a screen that is 320 points wide.
const NARROW_WIDTH = 256;
const PAGE = { firstYear: 2022, lastYear: 2026 };

function createYear(year, paidCents = 100, reimbursedCents = 0) {
	return { year, paidCents, reimbursedCents, outOfPocketCents: paidCents - reimbursedCents };
}

function buildLayout(...years) {
	return buildBarChartLayout(years, PAGE, NARROW_WIDTH);
}

function getGridlineAmounts({ gridlines }) {
	return gridlines.map(({ cents }) => cents);
}

describe('getYearPage', () => {
	const thirtyOneYears = [createYear(2027), createYear(1997)];

	it('shows a single year after four empty ones', () => {
		expect(getYearPage([createYear(2026)], NARROW_WIDTH, 0)).toEqual({
			...PAGE,
			pageIndex: 0,
			pageCount: 1,
		});
	});

	it.each([
		[NARROW_WIDTH, 2022],
		[576, 2016],
	])('fills a width of %i with the newest years, from %i', (width, firstYear) => {
		expect(getYearPage(thirtyOneYears, width, 0)).toMatchObject({ firstYear, lastYear: 2027 });
	});

	it('continues on the next page without a gap', () => {
		expect(getYearPage(thirtyOneYears, NARROW_WIDTH, 1).lastYear).toBe(2021);
	});

	it('starts the oldest page at the oldest year', () => {
		expect(getYearPage(thirtyOneYears, NARROW_WIDTH, 5)).toMatchObject({
			firstYear: 1997,
			lastYear: 2002,
		});
	});

	it('clamps a page index that a wider chart no longer has', () => {
		expect(getYearPage(thirtyOneYears, 576, 5)).toMatchObject({ pageIndex: 2, pageCount: 3 });
	});
});

describe('buildBarChartLayout', () => {
	it('stacks the reimbursed segment on the out-of-pocket one', () => {
		expect(buildLayout(createYear(2026, 40000, 10000)).bars.at(-1)).toMatchObject({
			outOfPocket: { y: 44, height: 108 },
			reimbursed: { y: 8, height: 36 },
		});
	});

	it('keeps an empty slot for a year without spending', () => {
		const { bars } = buildLayout(createYear(2026, 400), createYear(2024, 200));

		expect(bars.map(({ outOfPocket }) => outOfPocket.height)).toEqual([0, 0, 72, 0, 144]);
	});

	it('keeps a very small amount visible', () => {
		const { bars } = buildLayout(createYear(2026, 999_999_999_999), createYear(2022, 1));

		expect(bars[0].outOfPocket.height).toBe(2);
	});

	it.each([
		[0, [0, 100]],
		[138_700, [0, 50_000, 100_000, 150_000]],
		[999_999_999_999, [0, 500_000_000_000, 1_000_000_000_000]],
	])('has round gridlines that cover %i cents', (paidCents, expectedAmounts) => {
		expect(getGridlineAmounts(buildLayout(createYear(2026, paidCents)))).toEqual(expectedAmounts);
	});

	it('scales to the years of the page only', () => {
		const layout = buildLayout(createYear(2026, 200), createYear(2010, 500_000));

		expect(getGridlineAmounts(layout)).toEqual([0, 100, 200]);
	});
});

describe('formatGridlineAmount', () => {
	it.each([
		[0, '0'],
		[50_000, '500'],
		[150_000, '1.5k'],
		[2_000_000_000, '20M'],
		[1_000_000_000_000, '10B'],
	])('formats %i cents as %s', (cents, expectedText) => {
		expect(formatGridlineAmount(cents, EN_US)).toBe(expectedText);
	});

	it("uses the locale's decimal separator", () => {
		expect(formatGridlineAmount(150_000, DE_DE)).toBe('1,5k');
	});
});
