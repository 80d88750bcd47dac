const A4 = { name: 'A4', width: 595, height: 842 };
const LETTER = { name: 'US Letter', width: 612, height: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/**
 * Returns the paper size that a region uses.
 * @param {string} regionCode ISO 3166.
 * @returns {{ name: string, width: number, height: number }} In points.
 */
export function getPaperSize(regionCode) {
	return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
