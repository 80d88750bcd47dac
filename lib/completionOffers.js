import { addCalendarMonths, getPeriodStart } from '@/lib/calendarDates';

const CLEANING_INTERVAL_MONTHS = 6;

/**
 * Returns the date to offer for the cleaning after one that was just completed.
 * @param {{ procedureType: string, completedDate: string }} treatment
 * @param {string} today `YYYY-MM-DD`.
 * @returns {string | null} Six months after a cleaning dated in the last month; otherwise null.
 */
export function getNextCleaningDate({ procedureType, completedDate }, today) {
	const isRecent = getPeriodStart(completedDate) >= addCalendarMonths(today, -1);
	if (procedureType !== 'cleaning' || !isRecent) return null;
	return addCalendarMonths(completedDate, CLEANING_INTERVAL_MONTHS);
}

/**
 * Lists the teeth that a completed extraction removed and the chart still shows.
 * @param {{ procedureType: string, toothNumbers: number[] }} treatment
 * @param {Array<{ number: number, isMissing: boolean }>} teeth
 * @returns {object[]} A subset of `teeth`; empty for any other procedure type.
 */
export function listExtractedTeeth({ procedureType, toothNumbers }, teeth) {
	if (procedureType !== 'extraction') return [];
	return teeth.filter(({ number, isMissing }) => toothNumbers.includes(number) && !isMissing);
}
