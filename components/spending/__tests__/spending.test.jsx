import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { createFakeLocale } from '@/test/fakes/locale';
import { chooseOption, getControl, pressControl } from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

const DOLLAR_COST = { completedDate: '2026-03-04', costCents: 120000, reimbursedCents: 45050 };
const EURO_COST = { completedDate: '2026-07-24', costCents: 42000, currencyCode: 'EUR' };

function renderSpending(treatments, options) {
	async function prepareData(database) {
		for (const treatment of treatments) await addTreatment(database, treatment);
	}
	return renderApp({ url: '/spending', prepareData, ...options });
}

function measureChart(width) {
	fireEvent(screen.getByLabelText(/^Bar chart/), 'layout', { nativeEvent: { layout: { width } } });
}

it('explains how to start when no treatment has a cost', async () => {
	await renderSpending([{ completedDate: '2026' }]);

	expect(screen.getByText('No costs yet')).toBeOnTheScreen();
});

it("reads a year's paid, reimbursed and out-of-pocket amounts as one item", async () => {
	await renderSpending([DOLLAR_COST]);

	expect(
		screen.getByLabelText('2026, Paid $1,200.00, Reimbursed $450.50, Out of pocket $749.50'),
	).toBeOnTheScreen();
});

it('totals all years', async () => {
	await renderSpending([DOLLAR_COST, { completedDate: '2012', costCents: 8000 }]);

	expect(screen.getByLabelText(/^All years, Paid \$1,280\.00,/)).toBeOnTheScreen();
});

it('shows the planned cost of pending work, without cancelled work', async () => {
	await renderSpending([
		{ costCents: 21000 },
		{ costCents: 9000 },
		{ costCents: 50000, status: 'cancelled' },
	]);

	expect(
		screen.getByLabelText('Planned, 2 pending treatments with a cost $300.00'),
	).toBeOnTheScreen();
});

it("starts with the device's currency alone", async () => {
	await renderSpending([EURO_COST, DOLLAR_COST]);

	expect(screen.getByLabelText(/^2026, Paid \$1,200\.00,/)).toBeOnTheScreen();
});

it('switches to another currency', async () => {
	await renderSpending([EURO_COST, DOLLAR_COST]);

	await chooseOption('EUR');

	expect(screen.getByLabelText(/^2026, Paid €420\.00,/)).toBeOnTheScreen();
});

it.each([
	['en-GB', /^2026, Paid €9,999,999,999\.99,/],
	['de-DE', /^2026, Paid 9\.999\.999\.999,99\s€,/],
])('formats the largest amount in %s', async (languageTag, expectedLabel) => {
	const overrides = { locale: createFakeLocale(languageTag) };
	await renderSpending([{ ...EURO_COST, costCents: MAX_AMOUNT_CENTS }], { overrides });

	expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('pages the chart of a long history back to its first year', async () => {
	await renderSpending([DOLLAR_COST, { completedDate: '2017', costCents: 8000 }]);
	measureChart(256);

	await pressControl('Earlier years');

	expect(screen.getByLabelText(/^Bar chart of 2017 to 2022/)).toBeOnTheScreen();
	expect(getControl('Earlier years')).toBeDisabled();
});

it('recovers from a failed read', async () => {
	const { services } = await renderSpending([DOLLAR_COST], { url: '/treatments' });
	services.database.setReadFailure(true);
	await pressControl('Spending');

	services.database.setReadFailure(false);
	await pressControl('Try again');

	expect(screen.getByLabelText(/^2026, Paid/)).toBeOnTheScreen();
});
