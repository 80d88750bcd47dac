import {
	addCompletedTreatment,
	getPageIds,
	openTestDatabase,
} from '@/database/__tests__/testDatabase';
import {
	countTreatments,
	hasPendingCleaning,
	listHistoryByTooth,
	listPendingTreatments,
	listTreatmentHistory,
} from '@/database/treatmentLists';
import { addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

async function addCompletedTreatments(treatmentCount, toothNumbers) {
	for (let index = 0; index < treatmentCount; index += 1) {
		await addCompletedTreatment(database, { toothNumbers });
	}
}

describe('listPendingTreatments', () => {
	it('sorts by date and time, with undated treatments last', async () => {
		await addTreatment(database, { id: 'undated' });
		await addTreatment(database, {
			id: 'noon',
			scheduledDate: '2027-01-18',
			scheduledTime: '12:00',
		});
		await addTreatment(database, {
			id: 'nine',
			scheduledDate: '2027-01-18',
			scheduledTime: '09:00',
		});
		await addTreatment(database, { id: 'overdue', scheduledDate: '2026-12-14' });

		expect(await getPageIds(listPendingTreatments(database))).toEqual([
			'overdue',
			'nine',
			'noon',
			'undated',
		]);
	});

	it('omits completed and cancelled treatments', async () => {
		await addCompletedTreatment(database);
		await addTreatment(database, { status: 'cancelled' });

		expect(await listPendingTreatments(database)).toEqual({ items: [], nextOffset: null });
	});

	it('filters by tooth and still returns all teeth of a match', async () => {
		await addTreatment(database, { toothNumbers: [3, 4] });
		await addTreatment(database, { toothNumbers: [13] });

		const { items } = await listPendingTreatments(database, { toothNumber: 3 });

		expect(items).toMatchObject([{ toothNumbers: [3, 4] }]);
	});
});

describe('listTreatmentHistory', () => {
	it('sorts an approximate date at the start of its period, newest first', async () => {
		for (const date of ['2012', '2012-05-02', '2011-12-31', '2012-05', '2012-04-30']) {
			await addCompletedTreatment(database, { id: date, completedDate: date });
		}

		expect(await getPageIds(listTreatmentHistory(database))).toEqual([
			'2012-05-02',
			'2012-05',
			'2012-04-30',
			'2012',
			'2011-12-31',
		]);
	});

	it('dates a cancelled treatment by its schedule, or else the local date of its edit', async () => {
		await addTreatment(database, { status: 'cancelled', scheduledDate: '2026-05-04' });
		await addTreatment(database, { status: 'cancelled' });

		expect((await listTreatmentHistory(database)).items).toMatchObject([
			{ historyDate: '2027-01-10' },
			{ historyDate: '2026-05-04' },
		]);
	});

	it('has no next page when the first is exactly full', async () => {
		await addCompletedTreatments(30, []);

		expect((await listTreatmentHistory(database)).nextOffset).toBeNull();
	});

	it('pages through equal dates without a repeat or a gap', async () => {
		await addCompletedTreatments(31, []);

		const firstPage = await listTreatmentHistory(database);
		const secondPage = await listTreatmentHistory(database, { offset: firstPage.nextOffset });

		const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
		expect([ids.length, new Set(ids).size]).toEqual([31, 31]);
	});
});

describe('listHistoryByTooth', () => {
	it('groups by tooth, newest first, with whole-mouth work last', async () => {
		await addCompletedTreatment(database, { id: 'cleaning', completedDate: '2026' });
		await addCompletedTreatment(database, { id: 'old', completedDate: '2012', toothNumbers: [3] });
		await addCompletedTreatment(database, {
			id: 'new',
			completedDate: '2020',
			toothNumbers: [3, 14],
		});
		await addTreatment(database, { id: 'pending', toothNumbers: [2] });

		expect((await listHistoryByTooth(database)).items).toMatchObject([
			{ groupToothNumber: 3, id: 'new' },
			{ groupToothNumber: 3, id: 'old' },
			{ groupToothNumber: 14, id: 'new' },
			{ groupToothNumber: null, id: 'cleaning' },
		]);
	});

	it('pages across the boundary between teeth and whole-mouth work', async () => {
		await addCompletedTreatments(20, [3, 4]);
		await addCompletedTreatments(25, []);

		const groups = [];
		for (let offset = 0; offset !== null;) {
			const page = await listHistoryByTooth(database, { offset });
			groups.push(...page.items.map(({ groupToothNumber }) => groupToothNumber));
			offset = page.nextOffset;
		}

		expect(groups).toEqual([...Array(20).fill(3), ...Array(20).fill(4), ...Array(25).fill(null)]);
	});

	it('applies a search to teeth and whole-mouth work', async () => {
		await addCompletedTreatment(database, { id: 'tooth', notes: 'Sore', toothNumbers: [3] });
		await addCompletedTreatment(database, { id: 'mouth', notes: 'Sore' });
		await addCompletedTreatment(database, { toothNumbers: [3] });
		await addCompletedTreatment(database);
		const search = { text: 'sore', notation: 'universal' };

		expect(await getPageIds(listHistoryByTooth(database, { search }))).toEqual(['tooth', 'mouth']);
	});
});

describe('countTreatments', () => {
	it('counts only pending treatments before today as overdue', async () => {
		await addTreatment(database, { scheduledDate: '2027-01-09' });
		await addTreatment(database, { scheduledDate: '2027-01-10' });
		await addTreatment(database);
		await addTreatment(database, { scheduledDate: '2027-01-09', status: 'cancelled' });

		expect(await countTreatments(database, '2027-01-10')).toEqual({
			totalCount: 4,
			pendingCount: 3,
			overdueCount: 1,
		});
	});
});

describe('hasPendingCleaning', () => {
	it.each([
		['pending', 'cleaning', true],
		['cancelled', 'cleaning', false],
		['pending', 'crown', false],
	])('with a %s %s, returns %s', async (status, procedureType, expected) => {
		await addTreatment(database, { status, procedureType });

		expect(await hasPendingCleaning(database)).toBe(expected);
	});
});
