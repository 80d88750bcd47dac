import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { TOOTH_NUMBERS } from '@/constants/teeth';
import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';
import {
	createDateOffsetter,
	createReferral,
	createTreatment,
	DENTIST,
	ENDODONTIST,
	ORTHODONTIST,
	SURGEON,
} from '@/dev/sampleData/historyParts';

const HISTORY_DAY_COUNT = 30 * 365;
const REFERRALS_WITH_PHOTOS_COUNT = 5;
const PROVIDERS = [DENTIST, ENDODONTIST, SURGEON, ORTHODONTIST];
const STATUS_CYCLE = ['pending', 'cancelled', ...Array(8).fill('completed')];
const TOOTH_COUNTS_BY_TYPE = { cleaning: 0, whitening: 0, bridge: 3 };
const NOTES = [
	null,
	null,
	'Local anaesthetic. Numb for about three hours.',
	'Review in six months.',
	'Sensitive to cold for a week afterwards.',
];
const REASONS = ['Pain when biting', 'Second opinion', 'Gum recession', 'Assess for an implant'];

// The Park–Miller generator, with a fixed seed so that every run measures the same records.
function createRandom() {
	let state = 20_270_110;
	const getInteger = (exclusiveMaximum) => {
		state = (state * 48_271) % 2_147_483_647;
		return state % exclusiveMaximum;
	};
	return { getInteger, pickItem: (items) => items[getInteger(items.length)] };
}

function pickAdjacentTeeth(random, toothCount) {
	const startIndex = random.getInteger(TOOTH_NUMBERS.length - toothCount + 1);
	return TOOTH_NUMBERS.slice(startIndex, startIndex + toothCount);
}

function generateTreatment(random, getDate, index) {
	const procedureType = random.pickItem(Object.keys(PROCEDURE_TYPE_LABELS));
	const status = STATUS_CYCLE[index % STATUS_CYCLE.length];
	const date = getDate(
		status === 'pending' ? random.getInteger(400) - 40 : -random.getInteger(HISTORY_DAY_COUNT),
	);
	const costCents = (80 + random.getInteger(1200)) * 100;
	const toothNumbers = pickAdjacentTeeth(random, TOOTH_COUNTS_BY_TYPE[procedureType] ?? 1);
	return createTreatment(procedureType, toothNumbers, {
		status,
		scheduledDate: date,
		completedDate: status === 'completed' ? date : null,
		provider: random.pickItem(PROVIDERS),
		costCents,
		reimbursedCents: status === 'completed' ? random.pickItem([null, costCents / 2]) : null,
		notes: random.pickItem(NOTES),
	});
}

function generateReferral(random, getDate, index) {
	const isUpcoming = index % 10 === 0;
	const dayOffset = isUpcoming
		? -random.getInteger(20)
		: -21 - random.getInteger(HISTORY_DAY_COUNT);
	const category = random.pickItem(Object.keys(REFERRAL_CATEGORY_LABELS));
	return createReferral(category, random.pickItem([ENDODONTIST, SURGEON, ORTHODONTIST]), {
		reason: random.pickItem(REASONS),
		toothNumbers: pickAdjacentTeeth(random, 1),
		referralDate: getDate(dayOffset),
		appointmentAt: `${getDate(dayOffset + 21)}T10:30`,
		status: isUpcoming ? 'booked' : random.pickItem(['attended', 'closed']),
		notes: random.pickItem(NOTES),
		photoKinds: index < REFERRALS_WITH_PHOTOS_COUNT ? ['letter'] : [],
	});
}

/**
 * Creates 30 years of pseudorandom records, for measuring how a screen scales.
 * @param {string} today `YYYY-MM-DD`.
 * @param {{ treatmentCount: number, referralCount: number }} counts
 * @returns {object} The input of buildRecords.
 */
export function createGeneratedHistory(today, { treatmentCount, referralCount }) {
	const random = createRandom();
	const getDate = createDateOffsetter(today);
	const generateRecords = (length, generateRecord) =>
		Array.from({ length }, (_, index) => generateRecord(random, getDate, index));
	return {
		teeth: [],
		providers: PROVIDERS,
		treatments: generateRecords(treatmentCount, generateTreatment),
		referrals: generateRecords(referralCount, generateReferral),
	};
}
