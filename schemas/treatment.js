import { formatAmountInput, parseAmount } from '@/lib/money';
import {
	calendarDateField,
	currencyCodeField,
	isReimbursementWithinCost,
	notesField,
	procedureNameField,
	procedureTypeField,
	timeField,
	treatmentStatusField,
} from '@/schemas/fields';
import {
	createCrossFieldCheck,
	createOptionalTextInput,
	createPastDateInput,
	createTextInput,
	createTimeNeedsDateCheck,
	photosInput,
	toothNumbersInput,
} from '@/schemas/formFields';
import * as z from 'zod/mini';

function findCompletedDateError({ status, completedDate }, pastDateInput) {
	if (status !== 'completed') return undefined;
	if (completedDate === null) return 'Choose the date it was completed.';
	return pastDateInput.safeParse(completedDate).error?.issues[0].message;
}

function findReimbursementError(values, locale) {
	const cost = parseAmount(values.cost, locale);
	const reimbursed = parseAmount(values.reimbursedAmount, locale);
	if (reimbursed.error || cost.error) return reimbursed.error;
	if (isReimbursementWithinCost({ costCents: cost.cents, reimbursedCents: reimbursed.cents })) {
		return undefined;
	}
	return cost.cents === null ? 'Enter the cost first.' : 'This cannot be more than the cost.';
}

function toTreatment({ cost, reimbursedAmount, ...values }, locale) {
	return {
		...values,
		procedureType: values.procedureType ?? 'other',
		completedDate: values.status === 'completed' ? values.completedDate : null,
		costCents: parseAmount(cost, locale).cents,
		reimbursedCents: parseAmount(reimbursedAmount, locale).cents,
	};
}

/**
 * Creates the treatment form's schema. Its output is the input of saveTreatment, without `id`.
 * A treatment with no chosen type is of type `other`.
 * @param {{ today: string, locale: object }} context
 * @returns {z.ZodMiniType}
 */
export function createTreatmentSchema({ today, locale }) {
	const pastDateInput = createPastDateInput(today);
	const formValues = z
		.object({
			procedureName: createTextInput(procedureNameField),
			procedureType: z.nullable(procedureTypeField),
			toothNumbers: toothNumbersInput,
			providerId: z.nullable(z.string()),
			status: treatmentStatusField,
			scheduledDate: z.nullable(calendarDateField),
			scheduledTime: z.nullable(timeField),
			completedDate: z.nullable(z.string()),
			cost: z.string(),
			reimbursedAmount: z.string(),
			currencyCode: currencyCodeField,
			notes: createOptionalTextInput(notesField),
			photos: photosInput,
		})
		.check(
			createTimeNeedsDateCheck('scheduledDate', 'scheduledTime'),
			createCrossFieldCheck('completedDate', (values) =>
				findCompletedDateError(values, pastDateInput),
			),
			createCrossFieldCheck('cost', (values) => parseAmount(values.cost, locale).error),
			createCrossFieldCheck('reimbursedAmount', (values) => findReimbursementError(values, locale)),
		);
	return z.pipe(
		formValues,
		z.transform((values) => toTreatment(values, locale)),
	);
}

/**
 * Converts a stored treatment, or the defaults of a new one, to form values.
 * @param {object} treatment Any field may be absent.
 * @param {{ currencyCode: string, decimalSeparator: string }} locale
 * @returns {object} Empty text is '' and an empty picker is null.
 */
export function toTreatmentFormValues(treatment, locale) {
	return {
		procedureName: treatment.procedureName ?? '',
		procedureType: treatment.procedureType ?? null,
		toothNumbers: treatment.toothNumbers ?? [],
		providerId: treatment.providerId ?? null,
		status: treatment.status ?? 'pending',
		scheduledDate: treatment.scheduledDate ?? null,
		scheduledTime: treatment.scheduledTime ?? null,
		completedDate: treatment.completedDate ?? null,
		cost: formatAmountInput(treatment.costCents ?? null, locale),
		reimbursedAmount: formatAmountInput(treatment.reimbursedCents ?? null, locale),
		currencyCode: treatment.currencyCode ?? locale.currencyCode,
		notes: treatment.notes ?? '',
		photos: treatment.photos ?? [],
	};
}
