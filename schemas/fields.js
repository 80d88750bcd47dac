// The field rules of the forms. None of them transforms its value. The backup reader shares all but
// the length limits on notes and provider fields: it restores longer text whole, and the form
// names the limit when that record is next saved.
import {
	MAX_NOTES_LENGTH,
	MAX_PROCEDURE_NAME_LENGTH,
	MAX_PROVIDER_FIELD_LENGTH,
	MAX_REASON_LENGTH,
} from '@/constants/limits';
import { REFERRAL_CATEGORY_LABELS, REFERRAL_STATUS_LABELS } from '@/constants/referrals';
import { TOOTH_NUMBERS } from '@/constants/teeth';
import { PROCEDURE_TYPE_LABELS, TREATMENT_STATUS_LABELS } from '@/constants/treatments';
import * as z from 'zod/mini';

const DATE_MESSAGE = 'Choose a date.';
const YEAR_OR_MONTH = /^\d{4}(-(0[1-9]|1[0-2]))?$/;

function createTextField(maxLength) {
	// The limit counts code points, as SQLite's length() does, so an emoji is one character.
	const isWithinLimit = (text) => text.length <= maxLength || [...text].length <= maxLength;
	return z.string().check(z.refine(isWithinLimit, `Use at most ${maxLength} characters.`));
}

function createRequiredTextField(maxLength, blankMessage) {
	return createTextField(maxLength).check(z.regex(/\S/, blankMessage));
}

export const procedureNameField = createRequiredTextField(
	MAX_PROCEDURE_NAME_LENGTH,
	'Enter the name of the procedure.',
);
export const reasonField = createRequiredTextField(
	MAX_REASON_LENGTH,
	'Enter the reason for the referral.',
);
export const providerNameField = createRequiredTextField(
	MAX_PROVIDER_FIELD_LENGTH,
	'Enter the name of the provider.',
);
/** A provider's practice, specialty or phone number. */
export const providerDetailField = createTextField(MAX_PROVIDER_FIELD_LENGTH);
export const notesField = createTextField(MAX_NOTES_LENGTH);

export const procedureTypeField = z.enum(Object.keys(PROCEDURE_TYPE_LABELS), 'Choose a type.');
export const treatmentStatusField = z.enum(
	Object.keys(TREATMENT_STATUS_LABELS),
	'Choose a status.',
);
export const referralCategoryField = z.enum(
	Object.keys(REFERRAL_CATEGORY_LABELS),
	'Choose a category.',
);
export const referralStatusField = z.enum(Object.keys(REFERRAL_STATUS_LABELS), 'Choose a status.');

export const toothNumberField = z.literal(TOOTH_NUMBERS, 'Choose a tooth on the chart.');
export const currencyCodeField = z
	.string('Choose a currency.')
	.check(z.regex(/^[A-Z]{3}$/, 'Choose a currency.'));

/** `YYYY-MM-DD`. */
export const calendarDateField = z.iso.date(DATE_MESSAGE);
/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export const approximateDateField = z
	.string(DATE_MESSAGE)
	.check(
		z.refine(
			(value) => YEAR_OR_MONTH.test(value) || calendarDateField.safeParse(value).success,
			DATE_MESSAGE,
		),
	);
/** `HH:mm`. */
export const timeField = z.iso.time({ precision: z.TimePrecision.Minute, error: 'Choose a time.' });

/**
 * Tests that a reimbursement, if there is one, has a cost that it does not exceed.
 * @param {{ costCents: number | null, reimbursedCents: number | null }} treatment
 * @returns {boolean}
 */
export function isReimbursementWithinCost({ costCents, reimbursedCents }) {
	return reimbursedCents === null || (costCents !== null && reimbursedCents <= costCents);
}
