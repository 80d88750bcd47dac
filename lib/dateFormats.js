import { getDatePrecision, getPeriodStart, toCalendarDate, toClockTime } from '@/lib/calendarDates';
import { getDateFormatter } from '@/lib/intlFormatters';

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_MONTH = 30.44;
const MAX_RELATIVE_DAY_COUNT = 59;
const MAX_RELATIVE_MONTH_COUNT = 23;

const OPTIONS_BY_PRECISION = {
	year: { year: 'numeric' },
	month: { year: 'numeric', month: 'short' },
	day: { year: 'numeric', month: 'short', day: 'numeric' },
};

function toUtcDate(calendarDate, time = '00:00') {
	return new Date(`${getPeriodStart(calendarDate)}T${time}:00Z`);
}

// A cached formatter keeps the time zone that it was created in, so wall-clock values are
// formatted as UTC. The calendar is fixed because a stored month or year is a Gregorian one.
function formatUtcDate(date, locale, options) {
	const utcOptions = { ...options, timeZone: 'UTC', calendar: 'gregory' };
	return getDateFormatter(locale.languageTag, utcOptions).format(date);
}

/**
 * Formats an exact or approximate date at its own precision.
 * @param {string} value `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @param {{ languageTag: string }} locale
 * @returns {string} In en-US: "2012", "May 2012" or "Jan 18, 2027".
 */
export function formatCalendarDate(value, locale) {
	return formatUtcDate(toUtcDate(value), locale, OPTIONS_BY_PRECISION[getDatePrecision(value)]);
}

/**
 * Formats a wall-clock time. The device's clock setting overrides the language's default.
 * @param {string} time `HH:mm`.
 * @param {{ languageTag: string, uses24HourClock: boolean }} locale
 * @returns {string} "9:30 AM" or "09:30".
 */
export function formatTime(time, locale) {
	const hourOptions = locale.uses24HourClock
		? { hour: '2-digit', hourCycle: 'h23' }
		: { hour: 'numeric', hourCycle: 'h12' };
	return formatUtcDate(toUtcDate('2000', time), locale, { ...hourOptions, minute: '2-digit' });
}

/**
 * Formats a date, followed by its time if it has one.
 * @param {string} date `YYYY-MM-DD`.
 * @param {string | null} time `HH:mm`.
 * @param {{ languageTag: string, uses24HourClock: boolean }} locale
 * @returns {string} In en-US: "Jan 18, 2027, 9:30 AM".
 */
export function formatDateAndTime(date, time, locale) {
	const dateText = formatCalendarDate(date, locale);
	return time ? `${dateText}, ${formatTime(time, locale)}` : dateText;
}

/**
 * Formats an instant in the device's time zone.
 * @param {string} isoInstant
 * @param {{ languageTag: string, uses24HourClock: boolean }} locale
 * @returns {string} In en-US: "Jan 7, 2027, 8:12 PM".
 */
export function formatInstant(isoInstant, locale) {
	const instant = new Date(isoInstant);
	return formatDateAndTime(toCalendarDate(instant), toClockTime(instant), locale);
}

/**
 * Names a month.
 * @param {number} monthIndex 0 is January.
 * @param {{ languageTag: string }} locale
 * @param {'short' | 'long'} width
 * @returns {string}
 */
export function formatMonthName(monthIndex, locale, width) {
	return formatUtcDate(new Date(Date.UTC(2000, monthIndex)), locale, { month: width });
}

/**
 * Names a day of the week.
 * @param {number} weekdayIndex 0 is Sunday.
 * @param {{ languageTag: string }} locale
 * @param {'short' | 'narrow'} width
 * @returns {string}
 */
export function formatWeekdayName(weekdayIndex, locale, width) {
	// 2 January 2000 was a Sunday.
	return formatUtcDate(new Date(Date.UTC(2000, 0, 2 + weekdayIndex)), locale, { weekday: width });
}

function formatDuration(dayCount) {
	if (dayCount <= MAX_RELATIVE_DAY_COUNT) return `${dayCount} days`;
	const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
	if (monthCount <= MAX_RELATIVE_MONTH_COUNT) return `${monthCount} months`;
	return `${Math.round(monthCount / 12)} years`;
}

/**
 * Describes a date relative to today: in days below two months, in months below two years.
 * @param {string} date `YYYY-MM-DD`.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {string} For example "Tomorrow", "In 8 days" or "3 months ago".
 */
export function formatRelativeDay(date, today) {
	const dayOffset = (toUtcDate(date) - toUtcDate(today)) / MILLISECONDS_PER_DAY;
	if (dayOffset === 0) return 'Today';
	if (dayOffset === 1) return 'Tomorrow';
	if (dayOffset === -1) return 'Yesterday';
	const duration = formatDuration(Math.abs(dayOffset));
	return dayOffset > 0 ? `In ${duration}` : `${duration} ago`;
}
