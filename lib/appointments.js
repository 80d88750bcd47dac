import { ROW_TOOTH_LABEL_COUNT } from '@/constants/layout';
import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { padTwoDigits } from '@/lib/calendarDates';
import { formatRelativeDay, formatTime } from '@/lib/dateFormats';
import { joinParts } from '@/lib/text';
import { formatToothList } from '@/lib/toothNotation';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';

const MINUTES_PER_HOUR = 60;

/**
 * Names an appointment, with its teeth if it has any.
 * @param {object} appointment From listUpcomingAppointments.
 * @param {string} notation
 * @returns {string} For example "Crown · #3" or "Endodontics referral".
 */
export function formatAppointmentTitle({ kind, procedureName, category, toothNumbers }, notation) {
	const name =
		kind === 'referral' ? `${REFERRAL_CATEGORY_LABELS[category]} referral` : procedureName;
	return joinParts([
		name,
		toothNumbers.length > 0 && formatToothList(toothNumbers, notation, ROW_TOOTH_LABEL_COUNT),
	]);
}

/**
 * Returns the time before which today's appointments count as over. One that began in the previous
 * hour may still be under way, so it stays.
 * @param {number} currentHour 0 to 23.
 * @returns {string} `HH:mm`.
 */
export function getEarliestUpcomingTime(currentHour) {
	return `${padTwoDigits(Math.max(0, currentHour - 1))}:00`;
}

/**
 * Says when an appointment is.
 * @param {{ date: string, time: ?string }} appointment
 * @param {string} today `YYYY-MM-DD`.
 * @param {object} locale
 * @returns {string} For example "In 8 days, 9:30 AM".
 */
export function formatAppointmentDay({ date, time }, today, locale) {
	return joinParts([formatRelativeDay(date, today), time && formatTime(time, locale)], ', ');
}

/**
 * Builds the calendar event of an appointment. Calendars sync to the cloud, so the event names
 * neither the procedure nor the teeth.
 * @param {{ date: string, time: ?string, providerName: ?string }} appointment
 * @returns {object} The argument of the calendar service's addEvent. Without a time it lasts all
 *   day, and alerts at 09:00 the day before.
 */
export function buildCalendarEvent({ date, time, providerName }) {
	const isAllDay = time === null;
	const startDate = parseISO(isAllDay ? date : `${date}T${time}`);
	return {
		title: 'Dental appointment',
		startDate,
		endDate: isAllDay ? startDate : addHours(startDate, 1),
		isAllDay,
		location: providerName,
		alertMinutesBefore: (isAllDay ? 15 : 24) * MINUTES_PER_HOUR,
	};
}
