import { buildChartTeeth, getToothMarks, getToothStatus } from '@/lib/toothStatus';

const PRESENT_TOOTH = { isMissing: false, pendingCount: 0 };
const MISSING_TOOTH = { isMissing: true, pendingCount: 0 };

describe('getToothStatus', () => {
	it.each([
		['missing above pending', { isMissing: true, pendingCount: 1, completedCount: 1 }, 'missing'],
		[
			'pending above completed',
			{ isMissing: false, pendingCount: 1, completedCount: 1 },
			'pending',
		],
		[
			'completed above healthy',
			{ isMissing: false, pendingCount: 0, completedCount: 1 },
			'completed',
		],
		['no records as healthy', { isMissing: false, pendingCount: 0, completedCount: 0 }, 'healthy'],
	])('ranks %s', (_title, tooth, expectedStatus) => {
		expect(getToothStatus(tooth)).toBe(expectedStatus);
	});
});

describe('getToothMarks', () => {
	it('marks a root canal and a crown on a present tooth', () => {
		const lastDates = { root_canal: '2018', crown: '2018' };

		expect(getToothMarks(PRESENT_TOOTH, lastDates)).toEqual(['root_canal', 'crown']);
	});

	it('drops the root canal and crown of a missing tooth', () => {
		expect(getToothMarks(MISSING_TOOTH, { root_canal: '2018', crown: '2018' })).toEqual([]);
	});

	it('drops the root canal and crown that an implant replaced, also on a present tooth', () => {
		const lastDates = { root_canal: '2018', crown: '2018', implant: '2025' };

		expect(getToothMarks(PRESENT_TOOTH, lastDates)).toEqual(['implant']);
	});

	it('drops a crown dated before the implant', () => {
		const lastDates = { crown: '2025-04-30', implant: '2025-05-01' };

		expect(getToothMarks(MISSING_TOOTH, lastDates)).toEqual(['implant']);
	});

	it('keeps a crown dated on the day of the implant', () => {
		const lastDates = { crown: '2025-05-01', implant: '2025-05-01' };

		expect(getToothMarks(MISSING_TOOTH, lastDates)).toEqual(['implant', 'crown']);
	});

	it('compares approximate dates by the start of their period', () => {
		const lastDates = { crown: '2025-05', implant: '2025-05-01' };

		expect(getToothMarks(MISSING_TOOTH, lastDates)).toEqual(['implant', 'crown']);
	});

	it('keeps a bridge over a missing tooth', () => {
		expect(getToothMarks(MISSING_TOOTH, { bridge: '2020' })).toEqual(['bridge']);
	});

	it('marks pending work on a missing tooth', () => {
		expect(getToothMarks({ isMissing: true, pendingCount: 1 }, {})).toEqual(['pending_work']);
	});

	it('leaves pending work on a present tooth to its colour', () => {
		expect(getToothMarks({ isMissing: false, pendingCount: 1 }, {})).toEqual([]);
	});
});

describe('buildChartTeeth', () => {
	function listJoinedNumbers(bridges) {
		const teeth = bridges.flat().map((number) => ({ ...PRESENT_TOOTH, number }));
		return buildChartTeeth(teeth, { lastDates: [], bridges })
			.filter((tooth) => tooth.isBridgedToNext)
			.map((tooth) => tooth.number);
	}

	it('joins the neighbouring teeth of a bridge', () => {
		expect(listJoinedNumbers([[3, 4, 5]])).toEqual([3, 4]);
	});

	it('does not join two separate bridges', () => {
		expect(
			listJoinedNumbers([
				[3, 4],
				[5, 6],
			]),
		).toEqual([3, 5]);
	});

	it('never joins across the arches', () => {
		expect(listJoinedNumbers([[15, 16, 17]])).toEqual([15]);
	});
});
