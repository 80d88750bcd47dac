import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { formatAmountInput, formatMoney, parseAmount } from '@/lib/money';
import { DE_DE, EN_GB, EN_US, normalizeSpaces } from '@/test/support/locales';
import * as fc from 'fast-check';

describe.each([EN_US, EN_GB, DE_DE])('parseAmount in $languageTag', (locale) => {
	const centsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

	it.each([
		['86,40', 8640],
		['86.40', 8640],
		['86.4', 8640],
		['1.234,56', 123456],
		['1,234.56', 123456],
		['1 234,56', 123456],
		['$1,234.56', 123456],
		['1\u00a0234,56\u00a0€', 123456],
		['1\u202f234,56 EUR', 123456],
		["CHF 1'234.50", 123450],
		['Fr. 1’234.50', 123450],
		['R$ 12,90', 1290],
		['₹1,23,456.78', 12345678],
		['1.234.567', 123456700],
		['1,234,567', 123456700],
		['1 234', 123400],
		['.5', 50],
		['12.', 1200],
		['٨٦٫٤٠', 8640],
		['0', 0],
		['', null],
		['  ', null],
	])('reads "%s" as %s cents', (text, cents) => {
		expect(parseAmount(text, locale)).toEqual({ cents });
	});

	it.each(['-5', '−5', '-$5', '$-5'])('rejects %s as negative', (text) => {
		expect(parseAmount(text, locale)).toEqual({ error: 'The amount cannot be negative.' });
	});

	it.each(['12.3456', '0,123', '0.123', '1,234.567'])('rejects the decimals of %s', (text) => {
		expect(parseAmount(text, locale)).toEqual({ error: 'Use at most two decimals.' });
	});

	it.each(['abc', '12k', '1e5', '1.2.3', '12 50', '10-20', '€', '.', '1,234,56'])(
		'rejects "%s" as not a number',
		(text) => {
			expect(parseAmount(text, locale).error).toMatch(/^Enter a number, such as 86[.,]40\.$/);
		},
	);

	it('rejects an amount above the limit', () => {
		expect(parseAmount('10000000000', locale)).toEqual({ error: 'This amount is too large.' });
	});

	it.each([
		['formatAmountInput', (cents) => formatAmountInput(cents, locale)],
		['formatMoney', (cents) => formatMoney(cents, locale.currencyCode, locale)],
	])('reads the output of %s as the same cents', (_, formatCents) => {
		const property = fc.property(centsArbitrary, (cents) => {
			expect(parseAmount(formatCents(cents), locale)).toEqual({ cents });
		});

		fc.assert(property, { seed: 1 });
	});
});

describe('parseAmount with one separator before three digits', () => {
	it.each([
		['1,234', EN_US],
		['1.234', DE_DE],
	])("reads %s as thousands where that is the locale's grouping", (text, locale) => {
		expect(parseAmount(text, locale)).toEqual({ cents: 123400 });
	});

	it.each([
		['1,234', DE_DE],
		['1.234', EN_US],
	])('rejects %s elsewhere', (text, locale) => {
		expect(parseAmount(text, locale)).toEqual({ error: 'Use at most two decimals.' });
	});
});

describe('formatAmountInput', () => {
	it.each([
		[123450, '1234.50', EN_US],
		[123450, '1234,50', DE_DE],
		[0, '0.00', EN_US],
		[null, '', EN_US],
	])('formats %s cents as "%s"', (cents, expected, locale) => {
		expect(formatAmountInput(cents, locale)).toBe(expected);
	});
});

describe('formatMoney', () => {
	it.each([
		[123450, 'USD', '$1,234.50', EN_US],
		[123450, 'GBP', '£1,234.50', EN_GB],
		[123450, 'EUR', '1.234,50 €', DE_DE],
		[0, 'USD', '$0.00', EN_US],
		[500000, 'JPY', '¥5,000', EN_US],
		[500050, 'JPY', '¥5,000.50', EN_US],
	])('formats %i cents of %s as %s', (cents, currencyCode, expected, locale) => {
		expect(normalizeSpaces(formatMoney(cents, currencyCode, locale))).toBe(expected);
	});
});
