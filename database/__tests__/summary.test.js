import { addCompletedTreatment, getIds, openTestDatabase } from '@/database/__tests__/testDatabase';
import { readSummaryRecords } from '@/database/summary';
import { addReferral, addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

describe('readSummaryRecords', () => {
	it('orders pending treatments soonest first and undated last', async () => {
		await addTreatment(database, { id: 'undated' });
		await addTreatment(database, { id: 'later', scheduledDate: '2027-03-01' });
		await addTreatment(database, { id: 'sooner', scheduledDate: '2027-02-01' });

		const { pendingTreatments } = await readSummaryRecords(database);

		expect(getIds(pendingTreatments)).toEqual(['sooner', 'later', 'undated']);
	});

	it('orders completed treatments newest first, by the start of their periods', async () => {
		await addCompletedTreatment(database, { id: 'month', completedDate: '2012-05' });
		await addCompletedTreatment(database, { id: 'day', completedDate: '2012-05-20' });
		await addCompletedTreatment(database, { id: 'year', completedDate: '2012' });

		const { completedTreatments } = await readSummaryRecords(database);

		expect(getIds(completedTreatments)).toEqual(['day', 'month', 'year']);
	});

	it('omits a cancelled treatment', async () => {
		await addTreatment(database, { status: 'cancelled' });

		expect(await readSummaryRecords(database)).toMatchObject({
			pendingTreatments: [],
			completedTreatments: [],
		});
	});

	it('treats every referral that is not closed as open', async () => {
		for (const status of ['received', 'booked', 'attended', 'closed']) {
			await addReferral(database, { id: status, status });
		}

		const { openReferrals } = await readSummaryRecords(database);

		expect(getIds(openReferrals)).toEqual(['attended', 'booked', 'received']);
	});

	it('does not see a write that starts during the read', async () => {
		const [records] = await Promise.all([
			readSummaryRecords(database),
			addCompletedTreatment(database, { toothNumbers: [3] }),
		]);

		expect(records.completedTreatments).toEqual([]);
	});
});
