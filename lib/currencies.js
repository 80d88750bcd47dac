import CURRENCY_NAMES from '@/constants/currencyNames.json';
import { normalizeSearchText } from '@/lib/searchText';
import { joinParts } from '@/lib/text';

const MAX_RESULT_COUNT = 12;

/**
 * Names a currency. A code that is no longer issued, from an old record, stands alone.
 * @param {string} currencyCode ISO 4217.
 * @returns {string} For example "EUR · Euro".
 */
export function formatCurrencyName(currencyCode) {
	return joinParts([currencyCode, CURRENCY_NAMES[currencyCode]]);
}

/**
 * Finds currencies by code or English name, ignoring case and accents.
 * @param {string} searchText
 * @returns {string[]} At most 12 ISO 4217 codes.
 */
export function findCurrencyCodes(searchText) {
	const term = normalizeSearchText(searchText.trim());
	return Object.keys(CURRENCY_NAMES)
		.filter((code) => normalizeSearchText(formatCurrencyName(code)).includes(term))
		.slice(0, MAX_RESULT_COUNT);
}
