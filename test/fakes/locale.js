const SETTINGS_BY_LANGUAGE_TAG = {
	'en-US': {
		regionCode: 'US',
		currencyCode: 'USD',
		decimalSeparator: '.',
		groupingSeparator: ',',
		uses24HourClock: false,
		firstWeekday: 0,
	},
	'en-GB': {
		regionCode: 'GB',
		currencyCode: 'GBP',
		decimalSeparator: '.',
		groupingSeparator: ',',
		uses24HourClock: true,
		firstWeekday: 1,
	},
	'de-DE': {
		regionCode: 'DE',
		currencyCode: 'EUR',
		decimalSeparator: ',',
		groupingSeparator: '.',
		uses24HourClock: true,
		firstWeekday: 1,
	},
};

export const LANGUAGE_TAGS = Object.keys(SETTINGS_BY_LANGUAGE_TAG);

export function createFakeLocale(languageTag = 'en-US') {
	if (!(languageTag in SETTINGS_BY_LANGUAGE_TAG)) {
		const knownTags = LANGUAGE_TAGS.join(', ');
		throw new RangeError(`languageTag must be one of ${knownTags}, received ${languageTag}`);
	}
	const settings = { languageTag, ...SETTINGS_BY_LANGUAGE_TAG[languageTag] };

	return { getSettings: () => settings };
}
