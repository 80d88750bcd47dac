import { MEGABYTE } from '@/constants/units';

/**
 * Formats a size in decimal megabytes, rounded up.
 * @param {number} byteCount
 * @returns {string} For example "201 MB".
 */
export function formatMegabytes(byteCount) {
	return `${Math.ceil(byteCount / MEGABYTE)} MB`;
}
