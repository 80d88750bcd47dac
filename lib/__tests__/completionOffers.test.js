import { getNextCleaningDate, listExtractedTeeth } from '@/lib/completionOffers';

describe('getNextCleaningDate', () => {
	it.each([
		['six months after a cleaning a month ago', 'cleaning', '2026-08-10', '2027-02-10'],
		['the last day of a shorter month', 'cleaning', '2026-08-31', '2027-02-28'],
		['nothing for an older cleaning', 'cleaning', '2026-08-09', null],
		['nothing for another procedure', 'filling', '2026-09-10', null],
	])('returns %s', (_title, procedureType, completedDate, expectedDate) => {
		expect(getNextCleaningDate({ procedureType, completedDate }, '2026-09-10')).toBe(expectedDate);
	});
});

describe('listExtractedTeeth', () => {
	const teeth = [
		{ number: 1, isMissing: true },
		{ number: 2, isMissing: false },
	];

	it('leaves out teeth that are already missing', () => {
		const extraction = { procedureType: 'extraction', toothNumbers: [1, 2] };

		expect(listExtractedTeeth(extraction, teeth)).toEqual([{ number: 2, isMissing: false }]);
	});

	it('lists nothing for another procedure', () => {
		expect(listExtractedTeeth({ procedureType: 'filling', toothNumbers: [2] }, teeth)).toEqual([]);
	});
});
