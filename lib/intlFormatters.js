// Constructing an Intl formatter is a slow native call on Hermes, and lists format every row.
const formatters = new Map();

function getFormatter(Formatter, cacheKey, languageTag, options) {
	const key = `${cacheKey} ${languageTag} ${JSON.stringify(options)}`;
	if (!formatters.has(key)) formatters.set(key, new Formatter(languageTag, options));
	return formatters.get(key);
}

/**
 * Returns a cached date formatter.
 * @param {string} languageTag
 * @param {Intl.DateTimeFormatOptions} options
 * @returns {Intl.DateTimeFormat}
 */
export function getDateFormatter(languageTag, options) {
	return getFormatter(Intl.DateTimeFormat, 'date', languageTag, options);
}

/**
 * Returns a cached number formatter.
 * @param {string} languageTag
 * @param {Intl.NumberFormatOptions} options
 * @returns {Intl.NumberFormat}
 */
export function getNumberFormatter(languageTag, options) {
	return getFormatter(Intl.NumberFormat, 'number', languageTag, options);
}
