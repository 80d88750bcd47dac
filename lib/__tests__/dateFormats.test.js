import {
	formatCalendarDate,
	formatDateAndTime,
	formatInstant,
	formatMonthName,
	formatRelativeDay,
	formatTime,
	formatWeekdayName,
} from '@/lib/dateFormats';
import { DE_DE, EN_GB, EN_US, normalizeSpaces } from '@/test/support/locales';

describe('formatCalendarDate', () => {
	it.each([
		['2027-01-05', 'Jan 5, 2027', EN_US],
		['2027-01-05', '5 Jan 2027', EN_GB],
		['2027-01-05', '5. Jan. 2027', DE_DE],
		['2012-05', 'May 2012', EN_US],
		['2012-05', 'Mai 2012', DE_DE],
		['2012', '2012', EN_US],
	])('formats %s as %s', (value, expected, locale) => {
		expect(formatCalendarDate(value, locale)).toBe(expected);
	});

	it('keeps the Gregorian year where the locale defaults to another calendar', () => {
		expect(formatCalendarDate('2012', { languageTag: 'th-TH' })).toContain('2012');
	});
});

describe('formatTime', () => {
	it.each([
		['09:30', '9:30 AM', EN_US],
		['00:05', '12:05 AM', EN_US],
		['14:15', '14:15', EN_GB],
		['09:30', '09:30', DE_DE],
	])('formats %s as %s', (time, expected, locale) => {
		expect(normalizeSpaces(formatTime(time, locale))).toBe(expected);
	});

	it('follows a 24-hour device setting in a 12-hour language', () => {
		expect(formatTime('00:05', { ...EN_US, uses24HourClock: true })).toBe('00:05');
	});

	it('follows a 12-hour device setting in a 24-hour language', () => {
		const text = formatTime('12:05', { ...EN_GB, uses24HourClock: false });

		expect(normalizeSpaces(text)).toBe('12:05 pm');
	});
});

describe('formatDateAndTime', () => {
	it('omits an absent time', () => {
		expect(formatDateAndTime('2027-01-18', null, EN_US)).toBe('Jan 18, 2027');
	});

	it("shows a time that the device's zone skips for daylight saving", () => {
		expect(formatDateAndTime('2027-03-14', '02:30', EN_GB)).toBe('14 Mar 2027, 02:30');
	});
});

describe('formatInstant', () => {
	it("uses the device's time zone", () => {
		const text = formatInstant('2027-01-08T01:12:00.000Z', EN_US);

		expect(normalizeSpaces(text)).toBe('Jan 7, 2027, 8:12 PM');
	});
});

describe('formatMonthName', () => {
	it.each([
		[0, 'short', 'Jan', EN_US],
		[11, 'long', 'December', EN_GB],
		[2, 'long', 'März', DE_DE],
	])('names month %i (%s) %s', (monthIndex, width, expected, locale) => {
		expect(formatMonthName(monthIndex, locale, width)).toBe(expected);
	});
});

describe('formatWeekdayName', () => {
	it.each([
		[0, 'short', 'Sun', EN_US],
		[6, 'short', 'Sat', EN_GB],
		[2, 'narrow', 'D', DE_DE],
	])('names weekday %i (%s) %s', (weekdayIndex, width, expected, locale) => {
		expect(formatWeekdayName(weekdayIndex, locale, width)).toBe(expected);
	});
});

describe('formatRelativeDay', () => {
	it.each([
		['2027-01-10', 'Today'],
		['2027-01-11', 'Tomorrow'],
		['2027-01-09', 'Yesterday'],
		['2027-01-18', 'In 8 days'],
		['2027-01-07', '3 days ago'],
		['2027-03-10', 'In 59 days'],
		['2027-03-11', 'In 2 months'],
		['2025-07-10', '18 months ago'],
		['2029-01-10', 'In 2 years'],
	])('on 10 January 2027, describes %s as "%s"', (date, expected) => {
		expect(formatRelativeDay(date, '2027-01-10')).toBe(expected);
	});

	it('counts whole days across a daylight saving change', () => {
		expect(formatRelativeDay('2027-03-15', '2027-03-13')).toBe('In 2 days');
	});
});
