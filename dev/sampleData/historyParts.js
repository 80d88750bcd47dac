import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';
import { toCalendarDate } from '@/lib/calendarDates';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

// The phone numbers are in the range that is reserved for fiction.
export const DENTIST = {
	name: 'Riverside Dental',
	specialty: 'General dentistry',
	phone: '+1 202 555 0142',
	notes: 'Ask for Dr. Amara Okafor. Parking is behind the pharmacy.',
};
export const ENDODONTIST = {
	name: 'Northgate Endodontics',
	specialty: 'Endodontics',
	phone: '+1 202 555 0168',
};
export const SURGEON = {
	name: 'City Oral Surgery',
	practice: 'St. Anne’s Medical Center',
	specialty: 'Oral surgery and implants',
	phone: '+1 202 555 0115',
};
export const ORTHODONTIST = {
	name: 'Harbour Orthodontics',
	specialty: 'Orthodontics',
	phone: '+1 202 555 0179',
};

/**
 * Creates a function that returns the date a number of days after `today`.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {(dayOffset: number) => string} A negative offset is in the past.
 */
export function createDateOffsetter(today) {
	const todayDate = parseISO(today);
	return (dayOffset) => toCalendarDate(addDays(todayDate, dayOffset));
}

/**
 * Creates a pending treatment at the general dentist, named after its type.
 * @param {string} procedureType
 * @param {number[]} toothNumbers
 * @param {object} [overrides]
 * @returns {object}
 */
export function createTreatment(procedureType, toothNumbers, overrides) {
	return {
		procedureName: PROCEDURE_TYPE_LABELS[procedureType],
		procedureType,
		toothNumbers,
		provider: DENTIST,
		status: 'pending',
		...overrides,
	};
}

/**
 * Creates a completed treatment at the general dentist, named after its type.
 * @param {string} procedureType
 * @param {number[]} toothNumbers
 * @param {string} completedDate
 * @param {object} [overrides]
 * @returns {object}
 */
export function createCompletedTreatment(procedureType, toothNumbers, completedDate, overrides) {
	return createTreatment(procedureType, toothNumbers, {
		status: 'completed',
		completedDate,
		...overrides,
	});
}

/**
 * Creates a referral from the general dentist.
 * @param {string} category
 * @param {object} specialist
 * @param {object} fields
 * @returns {object}
 */
export function createReferral(category, specialist, fields) {
	return { category, specialist, referringProvider: DENTIST, ...fields };
}
