import {
	createCompletedTreatment,
	createDateOffsetter,
	createReferral,
	createTreatment,
	DENTIST,
	ENDODONTIST,
	SURGEON,
} from '@/dev/sampleData/historyParts';

const IMPLANT_TOOTH = 19;

// A filling, a root canal and crown, an extraction, then an implant over 14 months.
function createImplantToothTreatments(getDate) {
	const createStep = (procedureType, completedDate, overrides) =>
		createCompletedTreatment(procedureType, [IMPLANT_TOOTH], completedDate, overrides);
	return [
		createStep('filling', getDate(-5300).slice(0, 4), { provider: null }),
		createStep('root_canal', getDate(-3150).slice(0, 7), {
			provider: ENDODONTIST,
			costCents: 98_000,
			reimbursedCents: 49_000,
		}),
		createStep('crown', getDate(-3080), { costCents: 105_000, reimbursedCents: 52_500 }),
		createStep('extraction', getDate(-520), {
			provider: SURGEON,
			costCents: 34_000,
			reimbursedCents: 27_200,
			notes: 'The root had fractured.',
			photoKinds: ['xray'],
		}),
		createStep('other', getDate(-470), {
			procedureName: 'Bone graft',
			provider: SURGEON,
			costCents: 62_000,
		}),
		createStep('implant', getDate(-260), {
			provider: SURGEON,
			costCents: 235_000,
			reimbursedCents: 100_000,
			notes: 'Titanium, 4.8 × 10 mm.',
			photoKinds: ['xray', 'invoice'],
		}),
		createStep('crown', getDate(-44), {
			procedureName: 'Crown on implant',
			costCents: 148_000,
			reimbursedCents: 50_000,
			photoKinds: ['invoice'],
		}),
	];
}

function createOtherTreatments(getDate) {
	return [
		createCompletedTreatment('extraction', [1, 16], getDate(-7000).slice(0, 4), { provider: null }),
		createCompletedTreatment('extraction', [4], getDate(-2400), { costCents: 24_000 }),
		createCompletedTreatment('bridge', [3, 4, 5], getDate(-2280), {
			costCents: 310_000,
			reimbursedCents: 120_000,
		}),
		createCompletedTreatment('root_canal', [14], getDate(-1750), {
			provider: ENDODONTIST,
			costCents: 108_000,
		}),
		createCompletedTreatment('crown', [14], getDate(-1700), { costCents: 112_000 }),
		createCompletedTreatment('crown', [8, 9], getDate(-1300), { costCents: 240_000 }),
		createCompletedTreatment('root_canal', [29], getDate(-900), {
			provider: null,
			costCents: 42_000,
			currencyCode: 'EUR',
			notes: 'Emergency visit in Lisbon.',
		}),
		createCompletedTreatment('filling', [12, 13], getDate(-700), { costCents: 38_000 }),
		createCompletedTreatment('extraction', [30], getDate(-120), {
			provider: SURGEON,
			costCents: 36_000,
		}),
		createTreatment('implant', [30], {
			provider: SURGEON,
			scheduledDate: getDate(19),
			scheduledTime: '08:15',
			costCents: 245_000,
		}),
		createTreatment('crown', [29], { costCents: 125_000 }),
	];
}

/**
 * Creates a heavily treated mouth that uses every chart mark and two currencies.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {object} The input of buildRecords.
 */
export function createImplantHistory(today) {
	const getDate = createDateOffsetter(today);
	const treatments = [...createImplantToothTreatments(getDate), ...createOtherTreatments(getDate)];
	const teeth = treatments
		.filter(({ procedureType }) => procedureType === 'extraction')
		.flatMap(({ toothNumbers, completedDate }) =>
			toothNumbers.map((number) => ({ number, isMissing: true, missingSince: completedDate })),
		);
	const referral = createReferral('oral_surgery', SURGEON, {
		reason: 'Fractured root. Extract and assess for an implant.',
		toothNumbers: [IMPLANT_TOOTH],
		referralDate: getDate(-534),
		appointmentAt: `${getDate(-520)}T10:00`,
		status: 'closed',
		photoKinds: ['letter', 'xray'],
	});
	return { teeth, providers: [DENTIST, ENDODONTIST, SURGEON], treatments, referrals: [referral] };
}
