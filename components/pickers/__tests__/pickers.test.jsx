import { createFakeLocale } from '@/test/fakes/locale';
import {
	chooseDate,
	chooseOption,
	enterText,
	getControl,
	getInput,
	pressControl,
} from '@/test/support/interactions';
import { addProvider } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

function renderForm(languageTag = 'en-US', prepareData = undefined) {
	const overrides = { locale: createFakeLocale(languageTag) };
	return renderApp({ url: '/treatment/new', overrides, prepareData });
}

describe('the date picker', () => {
	it('reaches a day decades ago through its year and month', async () => {
		await renderForm();

		await pressControl(/^Scheduled date,/);
		await pressControl('January 2027, choose a year');
		await pressControl('Previous years');
		await chooseOption('1998');
		await chooseOption('May');
		await chooseOption('May 14, 1998');
		await pressControl('Done');

		expect(getControl('Scheduled date, May 14, 1998')).toBeOnTheScreen();
	});

	it('takes a month and year as a completed date', async () => {
		await renderForm();

		await chooseOption('Completed');
		await chooseOption('Month');
		await pressControl('Previous year');
		await chooseOption('May');
		await pressControl('Done');

		expect(getControl('Completed date, May 2026')).toBeOnTheScreen();
	});

	it('keeps the day when a coarser precision is tried and undone', async () => {
		await renderForm();

		await chooseOption('Completed');
		await chooseOption('Year');
		await chooseOption('Exact day');
		await pressControl('Done');

		expect(getControl('Completed date, Jan 10, 2027')).toBeOnTheScreen();
	});

	it('hides the form from screen readers while it is open', async () => {
		await renderForm();

		await pressControl(/^Scheduled date,/);

		expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
	});

	it.each([
		['en-US', 'Sun'],
		['en-GB', 'Mon'],
	])('starts the week in %s on %s', async (languageTag, expectedWeekday) => {
		await renderForm(languageTag);

		await pressControl(/^Scheduled date,/);

		const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
		expect(firstWeekday).toHaveTextContent(expectedWeekday);
	});
});

describe('the time picker', () => {
	it('offers 24 hours where the device uses that clock', async () => {
		await renderForm('en-GB');
		await chooseDate('Scheduled date', '18 Jan 2027');

		await pressControl(/^Time,/);
		await chooseOption('Hour 17');
		await pressControl('Done');

		expect(getControl('Time, 17:00')).toBeOnTheScreen();
	});
});

describe('the tooth picker', () => {
	async function openToothPicker() {
		await renderForm();
		await pressControl(/^Teeth,/);
	}

	it('selects several teeth', async () => {
		await openToothPicker();

		await pressControl(/^#5 /, 'checkbox');
		await pressControl(/^#3 /, 'checkbox');
		await pressControl('Done');

		expect(getControl('Teeth, #3, #5')).toBeOnTheScreen();
	});

	it.each(['Upper arch', 'Lower arch'])('selects the %s at once', async (archLabel) => {
		await openToothPicker();

		await pressControl(archLabel);
		await pressControl('Done');

		expect(getControl(`Teeth, ${archLabel}`)).toBeOnTheScreen();
	});

	it('clears the selection', async () => {
		await openToothPicker();

		await pressControl('Upper arch');
		await pressControl('Clear');
		await pressControl('Done');

		expect(getControl('Teeth, Whole mouth')).toBeOnTheScreen();
	});
});

describe('the provider picker', () => {
	it('keeps the draft and selects a provider created from it', async () => {
		await renderForm();
		await enterText('Procedure', 'Gold inlay');

		await pressControl(/^Provider,/);
		await pressControl('New provider');
		await enterText('Name', 'Dr O’Brien');
		await pressControl('Save');

		expect(getControl('Provider, Dr O’Brien')).toBeOnTheScreen();
		expect(getInput('Procedure')).toHaveDisplayValue('Gold inlay');
	});

	it('drops a chosen provider that is then deleted', async () => {
		await renderForm('en-US', (database) => addProvider(database));
		await pressControl(/^Provider,/);
		await chooseOption('Riverside Dental');

		await pressControl(/^Provider,/);
		await pressControl('Manage providers');
		await pressControl(/^Riverside Dental/);
		await pressControl('Delete provider');
		await pressControl('Delete provider');
		await pressControl('Back');

		expect(getControl('Provider, Optional')).toBeOnTheScreen();
	});
});
