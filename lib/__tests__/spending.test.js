import { getCurrencySpending, listSpendingCurrencies } from '@/lib/spending';

const SPENDING = {
	years: [
		{ currencyCode: 'EUR', year: 2026, paidCents: 42000, reimbursedCents: 0 },
		{ currencyCode: 'USD', year: 2026, paidCents: 10000, reimbursedCents: 2500 },
		{ currencyCode: 'USD', year: 2012, paidCents: 5000, reimbursedCents: 5000 },
	],
	planned: [{ currencyCode: 'CHF', costCents: 90000, treatmentCount: 2 }],
};

describe('listSpendingCurrencies', () => {
	it("puts the device's currency first", () => {
		expect(listSpendingCurrencies(SPENDING, 'USD')).toEqual(['USD', 'CHF', 'EUR']);
	});

	it("omits the device's currency when no cost is in it", () => {
		expect(listSpendingCurrencies(SPENDING, 'GBP')).toEqual(['CHF', 'EUR', 'USD']);
	});
});

describe('getCurrencySpending', () => {
	it('subtracts the reimbursement from each year', () => {
		expect(getCurrencySpending(SPENDING, 'USD').years).toMatchObject([
			{ year: 2026, outOfPocketCents: 7500 },
			{ year: 2012, outOfPocketCents: 0 },
		]);
	});

	it('totals one currency only', () => {
		expect(getCurrencySpending(SPENDING, 'USD').total).toEqual({
			paidCents: 15000,
			reimbursedCents: 7500,
			outOfPocketCents: 7500,
		});
	});

	it('keeps the planned cost out of the total', () => {
		expect(getCurrencySpending(SPENDING, 'CHF')).toMatchObject({
			total: { paidCents: 0 },
			planned: { costCents: 90000 },
		});
	});

	it('returns no planned cost of another currency', () => {
		expect(getCurrencySpending(SPENDING, 'USD').planned).toBeNull();
	});
});
