import { openTestDatabase, START_TIME } from '@/database/__tests__/testDatabase';
import { saveProvider } from '@/database/providers';
import { readSnapshot } from '@/database/snapshot';
import { completeTreatment, deleteTreatment, getTreatment } from '@/database/treatments';
import { addTreatment } from '@/test/support/records';

const LATER_TIME = '2027-02-01T12:00:00.000Z';

let database;
let services;
let setTime;

beforeEach(async () => {
	({ database, services, setTime } = await openTestDatabase());
});

describe('saveTreatment', () => {
	it('stores every field', async () => {
		const fields = {
			procedureName: "O'Brien; 50% <b>",
			procedureType: 'bridge',
			status: 'completed',
			scheduledDate: '2012-05-04',
			scheduledTime: '09:30',
			completedDate: '2012-05',
			providerId: await saveProvider(database, { name: 'Riverside' }),
			costCents: 999_999_999_999,
			reimbursedCents: 0,
			currencyCode: 'EUR',
			notes: 'Line one\nLine two 🦷',
		};

		const id = await addTreatment(database, { ...fields, toothNumbers: [10, 9, 11] });

		expect(await getTreatment(database, id)).toEqual({
			...fields,
			id,
			toothNumbers: [9, 10, 11],
			providerName: 'Riverside',
			historyDate: '2012-05',
			photoCount: 0,
			photos: [],
			createdAt: START_TIME,
			updatedAt: START_TIME,
		});
	});

	it('changes updatedAt but not createdAt on an edit', async () => {
		const id = await addTreatment(database);
		setTime(LATER_TIME);

		await addTreatment(database, { id });

		expect(await getTreatment(database, id)).toMatchObject({
			createdAt: START_TIME,
			updatedAt: LATER_TIME,
		});
	});

	it('replaces the teeth on an edit', async () => {
		const id = await addTreatment(database, { toothNumbers: [3, 4] });

		await addTreatment(database, { id, toothNumbers: [4, 5] });

		expect((await getTreatment(database, id)).toothNumbers).toEqual([4, 5]);
	});

	it('inserts a treatment whose id no longer exists', async () => {
		await addTreatment(database, { id: 'deleted', procedureName: 'Crown' });

		expect((await getTreatment(database, 'deleted')).procedureName).toBe('Crown');
	});

	it('saves without a provider that no longer exists', async () => {
		const id = await addTreatment(database, { providerId: 'deleted' });

		expect((await getTreatment(database, id)).providerId).toBeNull();
	});

	it.each([1, 2, 3, 4, 5])(
		'changes nothing when write %i of an edit fails',
		async (writeNumber) => {
			const id = await addTreatment(database, { toothNumbers: [3] });
			const expected = await readSnapshot(database);
			services.database.failNthWrite(writeNumber);

			const edit = addTreatment(database, { id, procedureName: 'Edited', toothNumbers: [4] });

			await expect(edit).rejects.toThrow('disk is full');
			expect(await readSnapshot(database)).toEqual(expected);
		},
	);

	it.each([
		['an empty name', { procedureName: '' }],
		['an unknown type', { procedureType: 'braces' }],
		['completion without a date', { status: 'completed' }],
		['a time without a date', { scheduledTime: '09:30' }],
		['a negative cost', { costCents: -1 }],
		['a reimbursement without a cost', { reimbursedCents: 1 }],
		['a reimbursement above the cost', { costCents: 1, reimbursedCents: 2 }],
	])('rejects %s', async (_, overrides) => {
		await expect(addTreatment(database, overrides)).rejects.toThrow('CHECK constraint failed');
	});
});

describe('completeTreatment', () => {
	it('sets the status, the dates and updatedAt', async () => {
		const id = await addTreatment(database, { scheduledDate: '2027-01-18' });
		setTime(LATER_TIME);

		await completeTreatment(database, id, '2027-01-20');

		expect(await getTreatment(database, id)).toMatchObject({
			status: 'completed',
			scheduledDate: '2027-01-18',
			completedDate: '2027-01-20',
			historyDate: '2027-01-20',
			updatedAt: LATER_TIME,
		});
	});

	it('rejects an id that no longer exists', async () => {
		await expect(completeTreatment(database, 'deleted', '2027')).rejects.toThrow(RangeError);
	});
});

describe('deleteTreatment', () => {
	it('removes the treatment and its tooth links', async () => {
		const id = await addTreatment(database, { toothNumbers: [3] });

		await deleteTreatment(database, id);

		expect(await readSnapshot(database)).toMatchObject({ treatments: [], treatmentTeeth: [] });
	});
});

describe('getTreatment', () => {
	it('returns null for an unknown id', async () => {
		expect(await getTreatment(database, 'deleted')).toBeNull();
	});
});
