import {
	createCompletedTreatment,
	createDateOffsetter,
	createReferral,
	createTreatment,
	DENTIST,
	ENDODONTIST,
	ORTHODONTIST,
	SURGEON,
} from '@/dev/sampleData/historyParts';

const WISDOM_REMOVAL_DAY_OFFSET = -2749;
const CLEANING_DAY_OFFSETS = [-101, -290, -479, -843, -1207, -1585, -1956, -2621, -2992, -3356];

function createPendingTreatments(getDate) {
	return [
		createTreatment('filling', [14], { scheduledDate: getDate(-27), costCents: 21_000 }),
		createTreatment('crown', [3], {
			scheduledDate: getDate(8),
			scheduledTime: '09:30',
			costCents: 128_000,
			notes: 'Zirconia, shade A2. Chew on the left until it is fitted.',
		}),
		createTreatment('cleaning', [], { scheduledDate: getDate(82), costCents: 12_500 }),
		createTreatment('filling', [20], { notes: 'Small cavity. Check it at the next cleaning.' }),
	];
}

function createPastTreatments(getDate) {
	return [
		createCompletedTreatment('root_canal', [3], getDate(-51), {
			provider: ENDODONTIST,
			costCents: 115_000,
			reimbursedCents: 69_000,
			notes: 'Three canals. Needs a crown within three months.',
			photoKinds: ['xray', 'invoice'],
		}),
		createTreatment('whitening', [], { status: 'cancelled', scheduledDate: getDate(-251) }),
		createCompletedTreatment('filling', [12], getDate(-829), {
			costCents: 19_500,
			reimbursedCents: 15_600,
		}),
		createCompletedTreatment('filling', [30], getDate(-1571), {
			costCents: 18_000,
			reimbursedCents: 14_400,
		}),
		createCompletedTreatment('filling', [3], getDate(-2138), {
			procedureName: 'Filling replaced',
			costCents: 22_000,
			notes: 'The old amalgam had cracked. Replaced with composite.',
		}),
		createCompletedTreatment('extraction', [17, 32], getDate(WISDOM_REMOVAL_DAY_OFFSET), {
			procedureName: 'Wisdom teeth removed',
			provider: SURGEON,
			costCents: 86_000,
			reimbursedCents: 43_000,
		}),
		createCompletedTreatment('filling', [19], getDate(-3200).slice(0, 7), { costCents: 15_000 }),
		createCompletedTreatment('filling', [3], getDate(-3650).slice(0, 4), { provider: null }),
		...CLEANING_DAY_OFFSETS.map((dayOffset, index) =>
			createCompletedTreatment('cleaning', [], getDate(dayOffset), {
				costCents: 12_000 - index * 300,
				reimbursedCents: 8_000,
			}),
		),
	];
}

function createReferrals(getDate) {
	return [
		createReferral('orthodontics', ORTHODONTIST, {
			reason: 'Crowding of the lower front teeth',
			toothNumbers: [23, 24, 25, 26],
			referralDate: getDate(-5),
			status: 'received',
		}),
		createReferral('endodontics', ENDODONTIST, {
			reason: 'Lingering pain on cold',
			toothNumbers: [3],
			referralDate: getDate(-69),
			appointmentAt: `${getDate(-51)}T09:30`,
			status: 'attended',
			photoKinds: ['letter', 'xray'],
		}),
		createReferral('oral_surgery', SURGEON, {
			reason: 'Upper wisdom teeth are pressing on their neighbours',
			toothNumbers: [1, 16],
			referralDate: getDate(-32),
			appointmentAt: `${getDate(25)}T14:15`,
			status: 'booked',
			notes: 'Bring the latest X-rays and the insurance card.',
			photoKinds: ['letter'],
		}),
		createReferral('oral_surgery', SURGEON, {
			reason: 'Impacted lower wisdom teeth',
			toothNumbers: [17, 32],
			referralDate: getDate(WISDOM_REMOVAL_DAY_OFFSET - 21),
			appointmentAt: `${getDate(WISDOM_REMOVAL_DAY_OFFSET)}T11:00`,
			status: 'closed',
			photoKinds: ['letter', 'xray', 'xray', 'invoice'],
		}),
	];
}

/**
 * Creates ten years of ordinary dental care.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {object} The input of buildRecords.
 */
export function createTypicalHistory(today) {
	const getDate = createDateOffsetter(today);
	const missingSince = getDate(WISDOM_REMOVAL_DAY_OFFSET);
	return {
		teeth: [
			{ number: 3, isMissing: false, note: 'Was sensitive to cold before the root canal.' },
			{ number: 17, isMissing: true, missingSince },
			{ number: 32, isMissing: true, missingSince },
		],
		providers: [DENTIST, ENDODONTIST, SURGEON, ORTHODONTIST],
		treatments: [...createPendingTreatments(getDate), ...createPastTreatments(getDate)],
		referrals: createReferrals(getDate),
	};
}
