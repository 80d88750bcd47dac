import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { CENTS_PER_UNIT } from '@/constants/units';
import { getNumberFormatter } from '@/lib/intlFormatters';

// A sign with an optional country prefix ("US$"), an ISO code, or a common abbreviation.
const CURRENCY =
	'[A-Z]{0,3}[$£¥฿\\u20a0-\\u20c0]|[A-Z]{3}|(?:[Kk]r|Fr|Rs)\\.?|zł|Kč|Ft|lei|R[Mp]?|円|元';
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'g');
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const NEGATIVE_AMOUNT = /^\D*[-−–]\D*\d/;
// Groups of two digits occur in the Indian system: 1,23,456.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}$/;

// The number pad of an Arabic or Persian phone types that script's digits and separators.
function toLatinNumerals(text) {
	return text
		.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
		.replace(/\u066b/g, '.')
		.replace(/\u066c/g, ' ');
}

function splitAtDecimalSeparator(numberText, locale) {
	const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
	const separator = numberText[separatorIndex];
	// "1,234" is ambiguous and follows the locale; a repeated separator can only group.
	const isGroupingSeparator =
		(separator === locale.groupingSeparator && GROUPED_INTEGER.test(numberText)) ||
		numberText.indexOf(separator) < separatorIndex;
	if (separatorIndex === -1 || isGroupingSeparator) return [numberText, ''];
	return [numberText.slice(0, separatorIndex), numberText.slice(separatorIndex + 1)];
}

/**
 * Parses a typed or pasted amount. Either "." or "," is a decimal separator in any locale, and
 * digit grouping and a currency sign or code are ignored.
 * @param {string} text
 * @param {{ groupingSeparator: string, decimalSeparator: string }} locale
 * @returns {{ cents: number | null } | { error: string }} `cents` is null for blank text; `error`
 * is a message for the user.
 */
export function parseAmount(text, locale) {
	const amountText = toLatinNumerals(text).replace(DIRECTION_MARKS, '').trim();
	if (amountText === '') return { cents: null };
	if (NEGATIVE_AMOUNT.test(amountText)) return { error: 'The amount cannot be negative.' };

	const numberText = amountText.replace(CURRENCY_AFFIX, '').trim();
	const [integerText, fractionText] = splitAtDecimalSeparator(numberText, locale);
	const isInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
	if (!isInteger || !/^\d*$/.test(fractionText) || integerText + fractionText === '') {
		return { error: `Enter a number, such as ${formatAmountInput(8640, locale)}.` };
	}
	if (fractionText.length > 2) return { error: 'Use at most two decimals.' };

	const cents = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
	return cents > MAX_AMOUNT_CENTS ? { error: 'This amount is too large.' } : { cents };
}

/**
 * Formats an amount for a text field, so that parseAmount returns the same cents.
 * @param {number | null} cents
 * @param {{ decimalSeparator: string }} locale
 * @returns {string} For example "1234.50"; empty for null.
 */
export function formatAmountInput(cents, locale) {
	if (cents === null) return '';
	return (cents / CENTS_PER_UNIT).toFixed(2).replace('.', locale.decimalSeparator);
}

/**
 * Formats a price. A fraction is shown even in a currency that has no minor unit.
 * @param {number} cents Hundredths of the currency's unit.
 * @param {string} currencyCode ISO 4217.
 * @param {{ languageTag: string }} locale
 * @returns {string} In en-US: "$1,234.50".
 */
export function formatMoney(cents, currencyCode, locale) {
	const hasFraction = cents % CENTS_PER_UNIT !== 0;
	const options = {
		style: 'currency',
		currency: currencyCode,
		...(hasFraction && { minimumFractionDigits: 2 }),
	};
	return getNumberFormatter(locale.languageTag, options).format(cents / CENTS_PER_UNIT);
}
