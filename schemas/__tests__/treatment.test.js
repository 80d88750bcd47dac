import { getFieldErrors } from '@/schemas/__tests__/getFieldErrors';
import { createTreatmentSchema, toTreatmentFormValues } from '@/schemas/treatment';
import { DE_DE, EN_US } from '@/test/support/locales';

const TODAY = '2027-01-10';
const schema = createTreatmentSchema({ today: TODAY, locale: EN_US });

function createValues(overrides) {
	return { ...toTreatmentFormValues({ procedureName: 'Crown' }, EN_US), ...overrides };
}

function createPhotos(length) {
	return Array.from({ length }, (_, index) => ({
		id: `photo-${index}`,
		fileName: `${index}.jpg`,
		width: 800,
		height: 600,
	}));
}

describe('createTreatmentSchema', () => {
	it('converts a form with only a name to a treatment', () => {
		expect(schema.parse(createValues())).toEqual({
			procedureName: 'Crown',
			procedureType: 'other',
			toothNumbers: [],
			providerId: null,
			status: 'pending',
			scheduledDate: null,
			scheduledTime: null,
			completedDate: null,
			costCents: null,
			reimbursedCents: null,
			currencyCode: 'USD',
			notes: null,
			photos: [],
		});
	});

	it.each([
		['trims the name', { procedureName: ' Crown ' }, { procedureName: 'Crown' }],
		['keeps markup', { notes: "O'Brien; 50% <b>" }, { notes: "O'Brien; 50% <b>" }],
		['sorts the teeth', { toothNumbers: [14, 3, 14] }, { toothNumbers: [3, 14] }],
		['keeps a cost of 0', { cost: '0' }, { costCents: 0 }],
		['clears the completed date when pending', { completedDate: '2030' }, { completedDate: null }],
	])('%s', (_, overrides, expected) => {
		expect(schema.parse(createValues(overrides))).toMatchObject(expected);
	});

	it.each([
		['a name of 120 characters', { procedureName: 'a'.repeat(120) }],
		['a name of 120 emoji', { procedureName: '🦷'.repeat(120) }],
		['a scheduled date in the past', { scheduledDate: '2020-01-01' }],
		['a time with a date', { scheduledDate: '2027-01-18', scheduledTime: '09:30' }],
		['completion today', { status: 'completed', completedDate: TODAY }],
		['completion in the current month', { status: 'completed', completedDate: '2027-01' }],
		['completion in the current year', { status: 'completed', completedDate: '2027' }],
		['a full reimbursement', { cost: '80', reimbursedAmount: '80.00' }],
		['20 photos', { photos: createPhotos(20) }],
	])('accepts %s', (_, overrides) => {
		expect(getFieldErrors(schema, createValues(overrides))).toEqual({});
	});

	it.each([
		['procedureName', 'Enter the name of the procedure.', { procedureName: '   ' }],
		['procedureName', 'Use at most 120 characters.', { procedureName: 'a'.repeat(121) }],
		['notes', 'Use at most 10000 characters.', { notes: 'a'.repeat(10_001) }],
		['toothNumbers', 'Choose a tooth on the chart.', { toothNumbers: [33] }],
		['scheduledDate', 'Choose a date.', { scheduledDate: '2027-02-29' }],
		['scheduledDate', 'Choose a date, or clear the time.', { scheduledTime: '09:30' }],
		['scheduledTime', 'Choose a time.', { scheduledDate: TODAY, scheduledTime: '24:00' }],
		['completedDate', 'Choose the date it was completed.', { status: 'completed' }],
		['completedDate', 'Choose a date.', { status: 'completed', completedDate: '2012-13' }],
		['cost', 'The amount cannot be negative.', { cost: '-5', reimbursedAmount: '5' }],
		['reimbursedAmount', 'Use at most two decimals.', { cost: '9', reimbursedAmount: '1.2345' }],
		['reimbursedAmount', 'Enter the cost first.', { reimbursedAmount: '5' }],
		[
			'reimbursedAmount',
			'This cannot be more than the cost.',
			{ cost: '0', reimbursedAmount: '5' },
		],
		['currencyCode', 'Choose a currency.', { currencyCode: 'dollar' }],
		['photos', 'Keep at most 20 photos.', { photos: createPhotos(21) }],
	])('reports on %s: %s', (field, message, overrides) => {
		expect(getFieldErrors(schema, createValues(overrides))).toEqual({ [field]: message });
	});

	it.each(['2027-01-11', '2027-02', '2028'])('rejects completion in the future, %s', (date) => {
		const values = createValues({ status: 'completed', completedDate: date });

		expect(getFieldErrors(schema, values)).toEqual({
			completedDate: 'Choose today or an earlier date.',
		});
	});

	it('reports field and cross-field errors together', () => {
		const values = createValues({
			procedureName: '',
			currencyCode: null,
			status: 'completed',
			cost: 'abc',
		});

		expect(Object.keys(getFieldErrors(schema, values)).sort()).toEqual([
			'completedDate',
			'cost',
			'currencyCode',
			'procedureName',
		]);
	});
});

describe('toTreatmentFormValues', () => {
	it("defaults to the region's currency", () => {
		expect(toTreatmentFormValues({}, DE_DE).currencyCode).toBe('EUR');
	});

	it.each([EN_US, DE_DE])('gives values that save unchanged in $languageTag', (locale) => {
		const treatment = {
			procedureName: 'Implant',
			procedureType: 'implant',
			toothNumbers: [19],
			providerId: 'provider-1',
			status: 'completed',
			scheduledDate: '2012-05-04',
			scheduledTime: '08:15',
			completedDate: '2012-05',
			costCents: 123400,
			reimbursedCents: 8640,
			currencyCode: 'CHF',
			notes: 'Titanium',
			photos: createPhotos(2),
		};
		const values = toTreatmentFormValues(treatment, locale);

		expect(createTreatmentSchema({ today: TODAY, locale }).parse(values)).toEqual(treatment);
	});
});
