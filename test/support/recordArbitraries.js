// fast-check generators of the values that the forms can save.
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { REFERRAL_CATEGORY_LABELS, REFERRAL_STATUS_LABELS } from '@/constants/referrals';
import { TOOTH_NUMBERS } from '@/constants/teeth';
import { PROCEDURE_TYPE_LABELS, TREATMENT_STATUS_LABELS } from '@/constants/treatments';
import { createJpegBytes } from '@/test/support/device';
import * as fc from 'fast-check';

const JSON_SYNTAX = ['"', '\\', '\n', '\u2028', '\ufeff', '{', '}', '"dataBase64":"', "'", '%'];

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createOptional = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const pickKey = (labels) => fc.constantFrom(...Object.keys(labels));

const character = fc.oneof(
	fc.constantFrom(...JSON_SYNTAX),
	fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const text = fc
	.string({ unit: character, minLength: 1, maxLength: 8 })
	.map((value) => value.trim())
	.filter((value) => value !== '');
const calendarDate = fc
	.date({ min: new Date('1950-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
	.map((date) => date.toISOString().slice(0, 10));
const time = fc.constantFrom('00:00', '02:30', '09:05', '23:59');
const cents = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }));
const toothNumbers = fc.subarray(TOOTH_NUMBERS, { maxLength: 4 });
const photoContents = fc.array(fc.uint8Array({ maxLength: 60 }).map(createJpegBytes), {
	maxLength: 3,
});

export const toothNumber = fc.constantFrom(...TOOTH_NUMBERS);

const approximateDate = fc
	.tuple(calendarDate, fc.constantFrom(4, 7, 10))
	.map(([date, length]) => date.slice(0, length));

export const toothChanges = fc.oneof(
	createRecord({ isMissing: fc.constant(true), missingSince: createOptional(approximateDate) }),
	createRecord({ isMissing: fc.constant(false), missingSince: fc.constant(null) }),
	createRecord({ note: createOptional(text) }),
);

export const providerFields = createRecord({
	name: text,
	practice: createOptional(text),
	specialty: createOptional(text),
	phone: createOptional(text),
	notes: createOptional(text),
});

/** Without `providerId`; `photoContents` holds the bytes of each new photo. */
export const treatmentFields = createRecord({
	procedureName: text,
	procedureType: pickKey(PROCEDURE_TYPE_LABELS),
	status: pickKey(TREATMENT_STATUS_LABELS),
	scheduledDate: createOptional(calendarDate),
	scheduledTime: createOptional(time),
	completedDate: approximateDate,
	costCents: createOptional(cents),
	reimbursedCents: createOptional(cents),
	currencyCode: fc.constantFrom('USD', 'EUR', 'JPY'),
	notes: createOptional(text),
	toothNumbers,
	photoContents,
}).map(({ reimbursedCents, ...fields }) => ({
	...fields,
	scheduledTime: fields.scheduledDate && fields.scheduledTime,
	completedDate: fields.status === 'completed' ? fields.completedDate : null,
	reimbursedCents:
		fields.costCents === null || reimbursedCents === null
			? null
			: Math.min(reimbursedCents, fields.costCents),
}));

/** Without the provider ids; `photoContents` holds the bytes of each new photo. */
export const referralFields = createRecord({
	category: pickKey(REFERRAL_CATEGORY_LABELS),
	reason: text,
	dates: fc.tuple(calendarDate, calendarDate).map((dates) => [...dates].sort()),
	appointmentTime: createOptional(time),
	status: pickKey(REFERRAL_STATUS_LABELS),
	notes: createOptional(text),
	toothNumbers,
	photoContents,
}).map(({ dates: [referralDate, appointmentDate], appointmentTime, ...fields }) => ({
	...fields,
	referralDate,
	appointmentAt: appointmentTime && `${appointmentDate}T${appointmentTime}`,
}));
