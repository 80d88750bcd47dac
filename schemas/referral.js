import {
	calendarDateField,
	notesField,
	reasonField,
	referralCategoryField,
	referralStatusField,
	timeField,
} from '@/schemas/fields';
import {
	createCrossFieldCheck,
	createOptionalTextInput,
	createTextInput,
	createTimeNeedsDateCheck,
	photosInput,
	toothNumbersInput,
} from '@/schemas/formFields';
import * as z from 'zod/mini';

function findAppointmentDateError({ appointmentDate, referralDate }) {
	const isBeforeReferral = appointmentDate && referralDate && appointmentDate < referralDate;
	return isBeforeReferral ? 'Choose the referral date or a later date.' : undefined;
}

function findAppointmentTimeError({ appointmentDate, appointmentTime }) {
	return appointmentDate && !appointmentTime ? 'Choose the time of the appointment.' : undefined;
}

function toReferral({ appointmentDate, appointmentTime, ...values }) {
	return { ...values, appointmentAt: appointmentDate && `${appointmentDate}T${appointmentTime}` };
}

/** The referral form's schema. Its output is the input of saveReferral, without `id`. */
export const referralSchema = z.pipe(
	z
		.object({
			category: referralCategoryField,
			specialistId: z.string('Choose a specialist.'),
			referringProviderId: z.nullable(z.string()),
			reason: createTextInput(reasonField),
			toothNumbers: toothNumbersInput,
			referralDate: calendarDateField,
			appointmentDate: z.nullable(calendarDateField),
			appointmentTime: z.nullable(timeField),
			status: referralStatusField,
			notes: createOptionalTextInput(notesField),
			photos: photosInput,
		})
		.check(
			createTimeNeedsDateCheck('appointmentDate', 'appointmentTime'),
			createCrossFieldCheck('appointmentDate', findAppointmentDateError),
			createCrossFieldCheck('appointmentTime', findAppointmentTimeError),
		),
	z.transform(toReferral),
);

/**
 * Converts a stored referral, or the defaults of a new one, to form values.
 * @param {object} referral Any field may be absent.
 * @returns {object} Empty text is '' and an empty picker is null.
 */
export function toReferralFormValues(referral) {
	const [appointmentDate, appointmentTime] = referral.appointmentAt?.split('T') ?? [null, null];
	return {
		category: referral.category ?? null,
		specialistId: referral.specialistId ?? null,
		referringProviderId: referral.referringProviderId ?? null,
		reason: referral.reason ?? '',
		toothNumbers: referral.toothNumbers ?? [],
		referralDate: referral.referralDate ?? null,
		appointmentDate,
		appointmentTime,
		status: referral.status ?? 'received',
		notes: referral.notes ?? '',
		photos: referral.photos ?? [],
	};
}
