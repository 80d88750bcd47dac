import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

const PRECISIONS = ['year', 'month', 'day'];

/**
 * Formats a month, day, hour or minute as ISO 8601 does.
 * @param {number} value
 * @returns {string}
 */
export function padTwoDigits(value) {
	return String(value).padStart(2, '0');
}

/**
 * Returns the calendar date of an instant in the device's time zone.
 * @param {Date} date
 * @returns {string} `YYYY-MM-DD`.
 */
export function toCalendarDate(date) {
	const year = String(date.getFullYear()).padStart(4, '0');
	return `${year}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/**
 * Returns the wall-clock time of an instant in the device's time zone.
 * @param {Date} date
 * @returns {string} `HH:mm`.
 */
export function toClockTime(date) {
	return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/**
 * Returns the precision of an exact or approximate date.
 * @param {string} value `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @returns {'year' | 'month' | 'day'}
 */
export function getDatePrecision(value) {
	return PRECISIONS[value.split('-').length - 1];
}

/**
 * Returns the first day of the period that a date covers. An exact date is returned unchanged.
 * @param {string} value `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @returns {string} `YYYY-MM-DD`.
 */
export function getPeriodStart(value) {
	const [year, month = '01', day = '01'] = value.split('-');
	return `${year}-${month}-${day}`;
}

/**
 * Tests whether a pending treatment's scheduled date has passed. One due today is not overdue.
 * @param {{ status: string, scheduledDate: string | null }} treatment
 * @param {string} today `YYYY-MM-DD`.
 * @returns {boolean}
 */
export function isOverdue({ status, scheduledDate }, today) {
	return status === 'pending' && scheduledDate !== null && scheduledDate < today;
}

/**
 * Shortens a date to a precision, or extends it to the start of its period.
 * @param {string} value `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @param {'year' | 'month' | 'day'} precision
 * @returns {string}
 */
export function toDatePrecision(value, precision) {
	const partCount = PRECISIONS.indexOf(precision) + 1;
	return getPeriodStart(value).split('-').slice(0, partCount).join('-');
}

/**
 * Adds months to the start of a date's period. A day that the month lacks becomes its last day.
 * @param {string} value `YYYY`, `YYYY-MM` or `YYYY-MM-DD`.
 * @param {number} monthCount May be negative.
 * @returns {string} `YYYY-MM-DD`.
 */
export function addCalendarMonths(value, monthCount) {
	return toCalendarDate(addMonths(parseISO(getPeriodStart(value)), monthCount));
}
