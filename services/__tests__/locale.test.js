import { createLocaleService } from '@/services/locale';
import { createFakeLocale } from '@/test/fakes/locale';
import { getCalendars, getLocales } from 'expo-localization';

jest.mock('expo-localization', () => ({
	...jest.requireActual('expo-localization'),
	getCalendars: jest.fn(),
	getLocales: jest.fn(),
}));

const GERMAN_LOCALE = {
	languageTag: 'de-DE',
	regionCode: 'DE',
	currencyCode: 'EUR',
	decimalSeparator: ',',
	digitGroupingSeparator: '.',
};

beforeEach(() => {
	getLocales.mockReturnValue([GERMAN_LOCALE, { languageTag: 'en-US' }]);
	getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
});

describe('getSettings', () => {
	it("describes the device's first locale as the fake does", () => {
		expect(createLocaleService().getSettings()).toEqual(createFakeLocale('de-DE').getSettings());
	});

	it.each([
		[1, 0],
		[7, 6],
	])("maps the library's weekday %i to index %i", (firstWeekday, expectedIndex) => {
		getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday }]);

		expect(createLocaleService().getSettings().firstWeekday).toBe(expectedIndex);
	});

	it('fills each field that the device reports as null', () => {
		getLocales.mockReturnValue([
			{
				languageTag: 'eo',
				regionCode: null,
				currencyCode: null,
				decimalSeparator: null,
				digitGroupingSeparator: null,
			},
		]);
		getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);

		expect(createLocaleService().getSettings()).toEqual({
			languageTag: 'eo',
			regionCode: 'US',
			currencyCode: 'USD',
			decimalSeparator: '.',
			groupingSeparator: ',',
			uses24HourClock: false,
			firstWeekday: 0,
		});
	});

	it('returns the same object from each call', () => {
		const locale = createLocaleService();

		expect(locale.getSettings()).toBe(locale.getSettings());
	});
});
