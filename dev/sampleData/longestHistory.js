import {
	MAX_AMOUNT_CENTS,
	MAX_NOTES_LENGTH,
	MAX_PHOTO_COUNT,
	MAX_PROCEDURE_NAME_LENGTH,
	MAX_PROVIDER_FIELD_LENGTH,
	MAX_REASON_LENGTH,
} from '@/constants/limits';
import { TOOTH_NUMBERS } from '@/constants/teeth';
import { createDateOffsetter } from '@/dev/sampleData/historyParts';

// One tooth short of a named set, so that every number is printed.
const TOOTH_NUMBERS_BUT_ONE = TOOTH_NUMBERS.slice(0, -1);

function repeatToLength(text, length) {
	return '.'.padStart(length, `${text} `);
}

const NOTES = repeatToLength(
	'Discussed the options, their costs & risks; O’Brien <insurance> pays 50%.\nReview in May.',
	MAX_NOTES_LENGTH,
);

const PROVIDER = {
	name: repeatToLength('Dr. Maximiliane Featherstonehaugh-Wróblewska', MAX_PROVIDER_FIELD_LENGTH),
	practice: repeatToLength('Zahnärztliche Gemeinschaftspraxis', MAX_PROVIDER_FIELD_LENGTH),
	specialty: repeatToLength('Oral and maxillofacial surgery', MAX_PROVIDER_FIELD_LENGTH),
	phone: repeatToLength('+1 202 555 0142 extension 2041', MAX_PROVIDER_FIELD_LENGTH),
	notes: NOTES,
};

/**
 * Creates records with the longest text, the largest amounts and the most photos allowed.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {object} The input of buildRecords.
 */
export function createLongestHistory(today) {
	const getDate = createDateOffsetter(today);
	const sharedFields = { toothNumbers: TOOTH_NUMBERS_BUT_ONE, notes: NOTES };
	const photoKinds = Array(MAX_PHOTO_COUNT).fill('xray');
	const treatment = {
		...sharedFields,
		procedureName: repeatToLength(
			'Full-arch reconstruction with guided bone regeneration',
			MAX_PROCEDURE_NAME_LENGTH,
		),
		procedureType: 'other',
		provider: PROVIDER,
		scheduledTime: '22:45',
		costCents: MAX_AMOUNT_CENTS,
		reimbursedCents: Math.floor(MAX_AMOUNT_CENTS / 2),
	};
	const referral = {
		...sharedFields,
		category: 'prosthodontics',
		specialist: PROVIDER,
		referringProvider: PROVIDER,
		reason: repeatToLength('Assess the worn bite before any further work.', MAX_REASON_LENGTH),
		referralDate: getDate(-10),
		appointmentAt: `${getDate(20)}T22:45`,
		status: 'booked',
		photoKinds,
	};
	return {
		teeth: [{ number: 3, isMissing: true, missingSince: getDate(-400), note: NOTES }],
		providers: [PROVIDER],
		treatments: [
			{ ...treatment, status: 'pending', scheduledDate: getDate(-12) },
			{ ...treatment, status: 'pending', scheduledDate: getDate(12), photoKinds },
			{
				...treatment,
				status: 'completed',
				scheduledDate: getDate(-40),
				completedDate: getDate(-40),
			},
			{ ...treatment, status: 'cancelled', scheduledDate: getDate(-80) },
		],
		referrals: [referral],
	};
}
