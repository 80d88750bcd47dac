import { CENTS_PER_UNIT } from '@/constants/units';
import { getNumberFormatter } from '@/lib/intlFormatters';

export const BAR_CHART_HEIGHT = 176;

const PLOT_LEFT = 38;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 152;
// A slot of this width holds a four-digit year label.
const MIN_SLOT_WIDTH = 35;
const MIN_PAGE_YEAR_COUNT = 5;
const MAX_PAGE_YEAR_COUNT = 12;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.6;
const MIN_SEGMENT_HEIGHT = 2;
const MAX_INTERVAL_COUNT = 4;
const THOUSANDS_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/**
 * Chooses the consecutive years of one page of the chart, so that a bar keeps a legible width
 * however long the history is. Every page is full: the oldest one overlaps its neighbour.
 * @param {Array<{ year: number }>} years Newest first; at least one.
 * @param {number} width The chart's width in points.
 * @param {number} pageIndex 0 is the newest page. An index past the oldest page is clamped.
 * @returns {{ firstYear: number, lastYear: number, pageIndex: number, pageCount: number }}
 */
export function getYearPage(years, width, pageIndex) {
	const newestYear = years[0].year;
	const spanYearCount = newestYear - years.at(-1).year + 1;
	const slotCount = Math.min(Math.floor((width - PLOT_LEFT) / MIN_SLOT_WIDTH), MAX_PAGE_YEAR_COUNT);
	const pageYearCount = Math.max(MIN_PAGE_YEAR_COUNT, Math.min(slotCount, spanYearCount));
	const pageCount = Math.ceil(spanYearCount / pageYearCount);
	const clampedIndex = Math.min(pageIndex, pageCount - 1);
	const maxOffset = Math.max(0, spanYearCount - pageYearCount);
	const lastYear = newestYear - Math.min(clampedIndex * pageYearCount, maxOffset);

	return { firstYear: lastYear - pageYearCount + 1, lastYear, pageIndex: clampedIndex, pageCount };
}

// The interval between gridlines is 1, 2 or 5 times a power of ten, and at least one unit.
function listGridlineAmounts(maxCents) {
	const minInterval = Math.max(maxCents / MAX_INTERVAL_COUNT, CENTS_PER_UNIT);
	const magnitude = 10 ** Math.floor(Math.log10(minInterval));
	const interval = magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= minInterval);
	const intervalCount = Math.max(1, Math.ceil(maxCents / interval));
	return Array.from({ length: intervalCount + 1 }, (_, index) => index * interval);
}

/**
 * Lays out one stacked bar for each year of a page: out-of-pocket below, reimbursed above. A year
 * without spending keeps its slot, and an amount above zero is always visible.
 * @param {object[]} years From getCurrencySpending.
 * @param {{ firstYear: number, lastYear: number }} page
 * @param {number} width The chart's width in points.
 * @returns {{ plotLeft: number, plotBottom: number, barWidth: number, gridlines: object[],
 * bars: object[] }} A gridline is `{ cents, y }`. A bar is `{ year, centerX, outOfPocket,
 * reimbursed }`, and each of its two segments is `{ y, height }`.
 */
export function buildBarChartLayout(years, { firstYear, lastYear }, width) {
	const pageYears = years.filter(({ year }) => year >= firstYear && year <= lastYear);
	const amounts = listGridlineAmounts(Math.max(0, ...pageYears.map(({ paidCents }) => paidCents)));
	const getHeight = (cents) => (cents / amounts.at(-1)) * (PLOT_BOTTOM - PLOT_TOP);
	const slotCount = lastYear - firstYear + 1;
	const slotWidth = (width - PLOT_LEFT) / slotCount;

	function createSegment(bottomY, cents = 0) {
		const height = cents > 0 ? Math.max(MIN_SEGMENT_HEIGHT, getHeight(cents)) : 0;
		return { y: bottomY - height, height };
	}

	function createBar(slotIndex) {
		const year = firstYear + slotIndex;
		const row = pageYears.find((pageYear) => pageYear.year === year);
		const outOfPocket = createSegment(PLOT_BOTTOM, row?.outOfPocketCents);
		const reimbursed = createSegment(outOfPocket.y, row?.reimbursedCents);
		return { year, centerX: PLOT_LEFT + (slotIndex + 0.5) * slotWidth, outOfPocket, reimbursed };
	}

	return {
		plotLeft: PLOT_LEFT,
		plotBottom: PLOT_BOTTOM,
		barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO),
		gridlines: amounts.map((cents) => ({ cents, y: PLOT_BOTTOM - getHeight(cents) })),
		bars: Array.from({ length: slotCount }, (_, slotIndex) => createBar(slotIndex)),
	};
}

/**
 * Abbreviates a gridline's amount. It does not rely on Intl's compact notation, which leaves
 * German thousands unabbreviated.
 * @param {number} cents A whole number of units.
 * @param {{ languageTag: string }} locale
 * @returns {string} In en-US: "500", "1.5k" or "20M".
 */
export function formatGridlineAmount(cents, locale) {
	const units = cents / CENTS_PER_UNIT;
	const exponent = THOUSANDS_SUFFIXES.findLastIndex((_, index) => units >= 1000 ** index);
	if (exponent === -1) return '0';
	const formatter = getNumberFormatter(locale.languageTag, { maximumFractionDigits: 1 });
	return formatter.format(units / 1000 ** exponent) + THOUSANDS_SUFFIXES[exponent];
}
