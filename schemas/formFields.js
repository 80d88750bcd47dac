// Builds form inputs from the rules in fields.js.
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { getPeriodStart } from '@/lib/calendarDates';
import { approximateDateField, toothNumberField } from '@/schemas/fields';
import * as z from 'zod/mini';

export const toothNumbersInput = z.pipe(
	z.array(toothNumberField),
	z.transform((toothNumbers) => [...new Set(toothNumbers)].sort((first, second) => first - second)),
);

export const photosInput = z
	.array(z.object({ id: z.string(), fileName: z.string(), width: z.int(), height: z.int() }))
	.check(z.maxLength(MAX_PHOTO_COUNT, `Keep at most ${MAX_PHOTO_COUNT} photos.`));

/**
 * Creates a text input that is trimmed before `field` validates it.
 * @param {z.ZodMiniString} field
 * @returns {z.ZodMiniType}
 */
export function createTextInput(field) {
	return z.pipe(z.string().check(z.trim()), field);
}

/**
 * Creates a trimmed text input whose output is null when it is blank.
 * @param {z.ZodMiniString} field
 * @returns {z.ZodMiniType}
 */
export function createOptionalTextInput(field) {
	return z.pipe(
		createTextInput(field),
		z.transform((text) => text || null),
	);
}

/**
 * Creates an input for an exact or approximate date whose period has started.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {z.ZodMiniType}
 */
export function createPastDateInput(today) {
	const hasStarted = (value) => getPeriodStart(value) <= today;
	return z.pipe(
		approximateDateField,
		z.string().check(z.refine(hasStarted, 'Choose today or an earlier date.')),
	);
}

/**
 * Creates a check that spans several fields of a form. Unlike a default zod refinement, it also
 * runs when another field is invalid, so that one submission reports every error.
 * @param {string} fieldName The field that shows the message.
 * @param {(values: object) => string | undefined} findError Returns a message for the user.
 * @returns {z.core.$ZodCheck}
 */
export function createCrossFieldCheck(fieldName, findError) {
	return z.refine((values) => findError(values) === undefined, {
		path: [fieldName],
		error: (issue) => findError(issue.input),
		when: () => true,
	});
}

/**
 * Creates the check that a time has a date.
 * @param {string} dateFieldName The field that shows the message.
 * @param {string} timeFieldName
 * @returns {z.core.$ZodCheck}
 */
export function createTimeNeedsDateCheck(dateFieldName, timeFieldName) {
	return createCrossFieldCheck(dateFieldName, (values) =>
		values[timeFieldName] && !values[dateFieldName]
			? 'Choose a date, or clear the time.'
			: undefined,
	);
}
