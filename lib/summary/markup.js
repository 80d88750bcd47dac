const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function serializeValue(value) {
	if (value === null || value === undefined || value === false) return '';
	if (Array.isArray(value)) return value.map(serializeValue).join('');
	if (typeof value === 'object') return value.source;
	return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag for HTML. It escapes every interpolated string, nests other markup and arrays,
 * and omits null, undefined and false.
 * @param {string[]} literals
 * @param {...unknown} values
 * @returns {{ source: string }} Markup.
 */
export function createMarkup(literals, ...values) {
	const parts = literals.map((literal, index) => literal + serializeValue(values[index]));
	return { source: parts.join('') };
}
