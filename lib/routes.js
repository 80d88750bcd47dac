import { TOOTH_NUMBERS } from '@/constants/teeth';

/**
 * Builds the link to a record's screen.
 * @param {'tooth' | 'treatment' | 'referral' | 'provider'} entity
 * @param {string} id A record's id, a Universal tooth number, or NEW_RECORD_ID.
 * @param {object} [params] Further route parameters.
 * @returns {{ pathname: string, params: object }}
 */
export function getRecordHref(entity, id, params) {
	return { pathname: `/${entity}/[id]`, params: { id, ...params } };
}

/**
 * Reads a tooth number from a route parameter.
 * @param {string | undefined} parameter
 * @returns {number | null} Null unless it is a Universal number.
 */
export function parseToothNumber(parameter) {
	return TOOTH_NUMBERS.find((toothNumber) => String(toothNumber) === parameter) ?? null;
}
