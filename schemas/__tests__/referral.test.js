import { getFieldErrors } from '@/schemas/__tests__/getFieldErrors';
import { referralSchema, toReferralFormValues } from '@/schemas/referral';

const REFERRAL = {
	category: 'endodontics',
	specialistId: 'provider-1',
	referringProviderId: null,
	reason: 'Pain on cold',
	toothNumbers: [3],
	referralDate: '2027-01-05',
	appointmentAt: '2027-01-18T09:30',
	status: 'booked',
	notes: null,
	photos: [],
};

function createValues(overrides) {
	return { ...toReferralFormValues(REFERRAL), ...overrides };
}

describe('referralSchema', () => {
	it('reports every required field of an empty form', () => {
		expect(getFieldErrors(referralSchema, toReferralFormValues({}))).toEqual({
			category: 'Choose a category.',
			specialistId: 'Choose a specialist.',
			reason: 'Enter the reason for the referral.',
			referralDate: 'Choose a date.',
		});
	});

	it('accepts an appointment on the referral date', () => {
		const values = createValues({ appointmentDate: '2027-01-05', appointmentTime: '00:00' });

		expect(referralSchema.parse(values).appointmentAt).toBe('2027-01-05T00:00');
	});

	it('accepts no appointment', () => {
		const values = createValues({ appointmentDate: null, appointmentTime: null });

		expect(referralSchema.parse(values).appointmentAt).toBeNull();
	});

	it('accepts a reason of 500 characters', () => {
		expect(getFieldErrors(referralSchema, createValues({ reason: 'a'.repeat(500) }))).toEqual({});
	});

	it.each([
		['reason', 'Use at most 500 characters.', { reason: 'a'.repeat(501) }],
		[
			'appointmentDate',
			'Choose the referral date or a later date.',
			{ referralDate: '2027-01-19' },
		],
		['appointmentDate', 'Choose a date, or clear the time.', { appointmentDate: null }],
		['appointmentTime', 'Choose the time of the appointment.', { appointmentTime: null }],
	])('reports on %s: %s', (field, message, overrides) => {
		expect(getFieldErrors(referralSchema, createValues(overrides))).toEqual({ [field]: message });
	});

	it('reports a cross-field error while a required field is empty', () => {
		const values = createValues({ category: null, appointmentTime: null });

		expect(getFieldErrors(referralSchema, values)).toEqual({
			category: 'Choose a category.',
			appointmentTime: 'Choose the time of the appointment.',
		});
	});
});

describe('toReferralFormValues', () => {
	it('starts a new referral as received', () => {
		expect(toReferralFormValues({}).status).toBe('received');
	});

	it('gives values that save unchanged', () => {
		expect(referralSchema.parse(toReferralFormValues(REFERRAL))).toEqual(REFERRAL);
	});
});
