/**
 * Formats a count with a regular English noun.
 * @param {number} count
 * @param {string} singularNoun
 * @returns {string} For example "1 photo" or "2 photos".
 */
export function formatCount(count, singularNoun) {
	return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/**
 * Joins the parts of a detail line, leaving out absent ones.
 * @param {Array<string | null | false | undefined>} parts
 * @param {string} [separator]
 * @returns {string}
 */
export function joinParts(parts, separator = ' · ') {
	return parts.filter(Boolean).join(separator);
}

/**
 * Converts a camelCase name to kebab-case.
 * @param {string} name For example "mutedForeground".
 * @returns {string} For example "muted-foreground".
 */
export function toKebabCase(name) {
	return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
