import { addCompletedTreatment, openTestDatabase } from '@/database/__tests__/testDatabase';
import { listRestorations, listTeeth, markTeethMissing, updateTooth } from '@/database/teeth';
import { addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

async function getTooth(toothNumber) {
	return (await listTeeth(database))[toothNumber - 1];
}

describe('listTeeth', () => {
	it('starts with 32 healthy teeth', async () => {
		const expected = Array.from({ length: 32 }, (_, index) => ({
			number: index + 1,
			isMissing: false,
			missingSince: null,
			note: null,
			pendingCount: 0,
			completedCount: 0,
		}));

		expect(await listTeeth(database)).toEqual(expected);
	});

	it("counts each tooth's own pending and completed treatments", async () => {
		await addTreatment(database, { toothNumbers: [3, 4] });
		await addCompletedTreatment(database, { toothNumbers: [3] });
		await addCompletedTreatment(database, { toothNumbers: [3, 5] });

		expect((await listTeeth(database)).slice(2, 5)).toMatchObject([
			{ pendingCount: 1, completedCount: 2 },
			{ pendingCount: 1, completedCount: 0 },
			{ pendingCount: 0, completedCount: 1 },
		]);
	});

	it('does not count a cancelled treatment', async () => {
		await addTreatment(database, { status: 'cancelled', toothNumbers: [3] });

		expect(await getTooth(3)).toMatchObject({ pendingCount: 0, completedCount: 0 });
	});
});

describe('listRestorations', () => {
	it('returns the last completed date of each tooth and type', async () => {
		const crown = { procedureType: 'crown', toothNumbers: [3] };
		await addCompletedTreatment(database, { ...crown, completedDate: '2019-05' });
		await addCompletedTreatment(database, { ...crown, completedDate: '2012-11-30' });

		expect((await listRestorations(database)).lastDates).toEqual([
			{ toothNumber: 3, procedureType: 'crown', lastCompletedDate: '2019-05' },
		]);
	});

	it('ignores fillings and work that is not completed', async () => {
		await addCompletedTreatment(database, { procedureType: 'filling', toothNumbers: [3] });
		await addTreatment(database, { procedureType: 'bridge', toothNumbers: [3, 4] });
		await addTreatment(database, {
			procedureType: 'crown',
			status: 'cancelled',
			toothNumbers: [3],
		});

		expect(await listRestorations(database)).toEqual({ lastDates: [], bridges: [] });
	});

	it('returns each distinct, non-empty tooth set of the bridges', async () => {
		for (const toothNumbers of [[11, 9, 10], [9, 10, 11], []]) {
			await addCompletedTreatment(database, { procedureType: 'bridge', toothNumbers });
		}

		expect((await listRestorations(database)).bridges).toEqual([[9, 10, 11]]);
	});
});

describe('updateTooth', () => {
	it('keeps the fields that it is not given', async () => {
		await updateTooth(database, 17, { isMissing: true, missingSince: '2019' });
		await updateTooth(database, 17, { note: 'Impacted' });

		expect(await getTooth(17)).toMatchObject({
			isMissing: true,
			missingSince: '2019',
			note: 'Impacted',
		});
	});

	it('clears the date, but not the history, of an un-marked tooth', async () => {
		await addCompletedTreatment(database, { toothNumbers: [17] });
		await updateTooth(database, 17, { isMissing: true, missingSince: '2019' });

		await updateTooth(database, 17, { isMissing: false });

		expect(await getTooth(17)).toMatchObject({
			isMissing: false,
			missingSince: null,
			completedCount: 1,
		});
	});
});

describe('markTeethMissing', () => {
	it('marks only the given teeth', async () => {
		await markTeethMissing(database, [17, 32], '2019-07-02');

		expect((await listTeeth(database)).filter(({ isMissing }) => isMissing)).toMatchObject([
			{ number: 17, missingSince: '2019-07-02' },
			{ number: 32, missingSince: '2019-07-02' },
		]);
	});

	it('keeps the date of a tooth that was already missing', async () => {
		await markTeethMissing(database, [17], '2012');
		await markTeethMissing(database, [17], '2019-07-02');

		expect((await getTooth(17)).missingSince).toBe('2012');
	});
});
