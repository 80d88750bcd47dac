import {
	getDatePrecision,
	getPeriodStart,
	isOverdue,
	toCalendarDate,
	toClockTime,
} from '@/lib/calendarDates';

// Jest runs in America/New_York, where this instant is the evening of the previous day.
const INSTANT = new Date('2027-01-06T02:05:00Z');

describe('toCalendarDate', () => {
	it('returns the local date, not the UTC date', () => {
		expect(toCalendarDate(INSTANT)).toBe('2027-01-05');
	});
});

describe('toClockTime', () => {
	it('returns the local time on a 24-hour clock', () => {
		expect(toClockTime(INSTANT)).toBe('21:05');
	});
});

describe('getDatePrecision', () => {
	it.each([
		['2012', 'year'],
		['2012-05', 'month'],
		['2012-05-17', 'day'],
	])('reads %s as a %s', (value, expected) => {
		expect(getDatePrecision(value)).toBe(expected);
	});
});

describe('getPeriodStart', () => {
	it.each([
		['2012', '2012-01-01'],
		['2012-05', '2012-05-01'],
		['2012-05-17', '2012-05-17'],
	])('starts %s on %s', (value, expected) => {
		expect(getPeriodStart(value)).toBe(expected);
	});
});

describe('isOverdue', () => {
	it.each([
		['pending', '2027-03-10', true],
		['pending', '2027-03-11', false],
		['pending', null, false],
		['completed', '2027-03-10', false],
		['cancelled', '2027-03-10', false],
	])('on 11 March, a %s treatment due %s gives %s', (status, scheduledDate, expected) => {
		expect(isOverdue({ status, scheduledDate }, '2027-03-11')).toBe(expected);
	});
});
