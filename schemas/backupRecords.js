// The records of a backup file. Each schema drops unknown fields and outputs a stored record.
// Text has no length limit beyond the format's own, and no rule depends on today's date.
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { CENTS_PER_UNIT } from '@/constants/units';
import { toCalendarDate, toClockTime } from '@/lib/calendarDates';
import {
	approximateDateField,
	calendarDateField,
	currencyCodeField,
	isReimbursementWithinCost,
	procedureNameField,
	procedureTypeField,
	reasonField,
	referralCategoryField,
	referralStatusField,
	timeField,
	toothNumberField,
	treatmentStatusField,
} from '@/schemas/fields';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

// Time zones are up to 26 hours apart, so conversion to local time can move a date by two days.
const MAX_TIME_ZONE_SHIFT_DAYS = 2;
// Captures the date, the time to the minute, and the offset. z.iso.datetime is too strict: it
// rejects a space separator, "+0100", and an offset without seconds.
const DATE_TIME_PATTERN =
	/^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):\d\d)(?::\d\d(?:\.\d+)?)?(Z|[+-][01]\d(?::?\d\d)?)?$/;

function mapField(field, convert) {
	return z.pipe(field, z.transform(convert));
}

function createOptionalField(field) {
	return mapField(z.nullish(field), (value) => value ?? null);
}

function createRule(fieldName, predicate) {
	return z.refine(predicate, { path: [fieldName] });
}

function toLocalDateTime(text) {
	const [, dateText, timeText, offset] = DATE_TIME_PATTERN.exec(text);
	// Parsing a time without an offset would move one that falls in a daylight saving gap.
	if (!offset) return `${dateText}T${timeText}`;
	const date = parseISO(text);
	return `${toCalendarDate(date)}T${toClockTime(date)}`;
}

function isAppointmentWithinTolerance({ appointmentAt, referralDate }) {
	if (appointmentAt === null) return true;
	const dayCount = differenceInCalendarDays(parseISO(appointmentAt), parseISO(referralDate));
	return dayCount >= -MAX_TIME_ZONE_SHIFT_DAYS;
}

const idField = z.string().check(z.regex(/^[\w-]{1,64}$/));
const optionalIdField = createOptionalField(idField);
const optionalTextField = mapField(z.nullish(z.string()), (text) => text || null);
const dateTimeField = z
	.string()
	.check(z.refine((text) => DATE_TIME_PATTERN.test(text) && isValid(parseISO(text))));
const pixelCountField = z.int().check(z.positive());
const centsField = mapField(
	z.number().check(
		z.nonnegative(),
		z.lte(MAX_AMOUNT_CENTS / 100),
		z.refine((amount) => Math.round(amount * CENTS_PER_UNIT) / CENTS_PER_UNIT === amount),
	),
	(amount) => Math.round(amount * CENTS_PER_UNIT),
);

/** An ISO 8601 date and time; the output is in UTC. */
export const instantField = mapField(dateTimeField, (text) => parseISO(text).toISOString());

const toothSchema = z.object({
	number: toothNumberField,
	isMissing: z.boolean(),
	missingSince: createOptionalField(approximateDateField),
	note: optionalTextField,
});

const providerSchema = z.object({
	id: idField,
	name: z.string().check(z.regex(/\S/)),
	practice: optionalTextField,
	specialty: optionalTextField,
	phone: optionalTextField,
	notes: optionalTextField,
	createdAt: instantField,
	updatedAt: instantField,
});

const treatmentSchema = mapField(
	z.object({
		id: idField,
		procedureName: procedureNameField,
		procedureType: procedureTypeField,
		status: treatmentStatusField,
		scheduledDate: createOptionalField(calendarDateField),
		scheduledTime: createOptionalField(timeField),
		completedDate: createOptionalField(approximateDateField),
		providerId: optionalIdField,
		cost: createOptionalField(centsField),
		reimbursedAmount: createOptionalField(centsField),
		currencyCode: createOptionalField(currencyCodeField),
		notes: optionalTextField,
		createdAt: instantField,
		updatedAt: instantField,
	}),
	({ cost, reimbursedAmount, ...fields }) => ({
		...fields,
		costCents: cost,
		reimbursedCents: reimbursedAmount,
	}),
).check(
	createRule('completedDate', (record) => record.status !== 'completed' || record.completedDate),
	createRule('scheduledDate', (record) => record.scheduledTime === null || record.scheduledDate),
	createRule('reimbursedAmount', isReimbursementWithinCost),
);

const referralSchema = z
	.object({
		id: idField,
		category: referralCategoryField,
		specialistId: idField,
		referringProviderId: optionalIdField,
		reason: reasonField,
		referralDate: calendarDateField,
		appointmentAt: createOptionalField(mapField(dateTimeField, toLocalDateTime)),
		status: referralStatusField,
		notes: optionalTextField,
		createdAt: instantField,
		updatedAt: instantField,
	})
	.check(createRule('appointmentAt', isAppointmentWithinTolerance));

// `fileName` is not read: a restore names every photo file itself.
const photoSchema = z
	.object({
		id: idField,
		treatmentId: optionalIdField,
		referralId: optionalIdField,
		width: pixelCountField,
		height: pixelCountField,
		createdAt: instantField,
		dataBase64: z.string(),
	})
	.check(
		createRule(
			'referralId',
			(photo) => (photo.treatmentId === null) !== (photo.referralId === null),
		),
	);

/** The schema of one record, by the name of its array in the file. */
export const BACKUP_RECORD_SCHEMAS = {
	teeth: toothSchema,
	providers: providerSchema,
	treatments: treatmentSchema,
	treatmentTeeth: z.object({ treatmentId: idField, toothNumber: toothNumberField }),
	referrals: referralSchema,
	referralTeeth: z.object({ referralId: idField, toothNumber: toothNumberField }),
	photos: photoSchema,
};

/**
 * Converts a stored treatment to its form in the file, where amounts are decimal numbers.
 *
 * @param {object} treatment
 * @returns {object}
 */
export function toBackupTreatment({ costCents, reimbursedCents, ...fields }) {
	const toAmount = (cents) => (cents === null ? null : cents / CENTS_PER_UNIT);
	return { ...fields, cost: toAmount(costCents), reimbursedAmount: toAmount(reimbursedCents) };
}
