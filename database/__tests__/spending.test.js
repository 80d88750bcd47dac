import { addCompletedTreatment, openTestDatabase } from '@/database/__tests__/testDatabase';
import { getSpending } from '@/database/spending';
import { addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

describe('getSpending', () => {
	it('totals each year, approximate dates included, newest first', async () => {
		await addCompletedTreatment(database, { completedDate: '2012', costCents: 1000 });
		await addCompletedTreatment(database, {
			completedDate: '2012-12-31',
			costCents: 250,
			reimbursedCents: 100,
		});
		await addCompletedTreatment(database, { completedDate: '2013-01', costCents: 0 });

		expect((await getSpending(database)).years).toEqual([
			{ currencyCode: 'USD', year: 2013, paidCents: 0, reimbursedCents: 0 },
			{ currencyCode: 'USD', year: 2012, paidCents: 1250, reimbursedCents: 100 },
		]);
	});

	it('totals the pending treatments that have a cost', async () => {
		await addTreatment(database, { costCents: 1000 });
		await addTreatment(database, { costCents: 250 });
		await addTreatment(database);

		expect((await getSpending(database)).planned).toEqual([
			{ currencyCode: 'USD', costCents: 1250, treatmentCount: 2 },
		]);
	});

	it('never adds different currencies', async () => {
		for (const currencyCode of ['USD', 'EUR']) {
			await addCompletedTreatment(database, { currencyCode, costCents: 100 });
			await addTreatment(database, { currencyCode, costCents: 200 });
		}

		expect(await getSpending(database)).toMatchObject({
			years: [
				{ currencyCode: 'EUR', paidCents: 100 },
				{ currencyCode: 'USD', paidCents: 100 },
			],
			planned: [
				{ currencyCode: 'EUR', costCents: 200 },
				{ currencyCode: 'USD', costCents: 200 },
			],
		});
	});

	it('ignores cancelled treatments and those without a cost', async () => {
		await addTreatment(database, { status: 'cancelled', costCents: 100 });
		await addCompletedTreatment(database);

		expect(await getSpending(database)).toEqual({ years: [], planned: [] });
	});
});
