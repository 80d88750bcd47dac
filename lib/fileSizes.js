/**
 * Formats a size in decimal megabytes, rounded up.
 * @param {number} byteCount
 * @returns {string} For example "201 MB".
 */
export function formatMegabytes(byteCount) {
	return `${Math.ceil(byteCount / 1_000_000)} MB`;
}
