import { getCalendars, getLocales, Weekday } from 'expo-localization';

// A language without a country, such as es-419, has no currency and may have no region.
function readSettings() {
	const [locale] = getLocales();
	const [calendar] = getCalendars();

	return {
		languageTag: locale.languageTag,
		regionCode: locale.regionCode ?? 'US',
		currencyCode: locale.currencyCode ?? 'USD',
		decimalSeparator: locale.decimalSeparator ?? '.',
		groupingSeparator: locale.digitGroupingSeparator ?? ',',
		uses24HourClock: calendar.uses24hourClock ?? false,
		firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
	};
}

/** Reads the settings once per launch, so that every render receives the same object. */
export function createLocaleService() {
	const settings = readSettings();

	return { getSettings: () => settings };
}
