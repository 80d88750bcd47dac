import { readSnapshot } from '@/database/snapshot';
import { createFakeLocale } from '@/test/fakes/locale';
import {
	chooseDate,
	chooseOption,
	enterText,
	getControl,
	getInput,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

function renderNewForm(options) {
	return renderApp({ url: '/treatment/new', ...options });
}

async function renderEditForm(fields, options) {
	const prepareData = (database) => addTreatment(database, { id: 'stored', ...fields });
	return renderApp({ url: '/treatment/stored', prepareData, ...options });
}

async function readTreatments(database) {
	return (await readSnapshot(database)).treatments;
}

describe('the procedure name', () => {
	it('follows the chosen type', async () => {
		await renderNewForm();

		await chooseOption('Filling');
		await chooseOption('Root canal');

		expect(getInput('Procedure')).toHaveDisplayValue('Root canal');
	});

	it('stays as the user typed it', async () => {
		await renderNewForm();

		await enterText('Procedure', 'Gold inlay');
		await chooseOption('Filling');

		expect(getInput('Procedure')).toHaveDisplayValue('Gold inlay');
	});

	it('is required even when it holds spaces', async () => {
		await renderNewForm();

		await enterText('Procedure', '   ');
		await pressControl('Save');

		expect(screen.getByText('Enter the name of the procedure.')).toBeOnTheScreen();
	});
});

describe('saving', () => {
	it('records a planned filling from the chart in four taps', async () => {
		await renderApp();

		await pressControl(/^#14 /);
		await pressControl('Add treatment');
		await chooseOption('Filling');
		await pressControl('Save');

		expect(getControl('Filling, #14, No date yet')).toBeOnTheScreen();
		expect(screen.getByText('Treatment saved')).toBeOnTheScreen();
	});

	it('stores one record when Save is pressed twice quickly', async () => {
		const { database } = await renderNewForm();
		await chooseOption('Filling');

		const saveButton = getControl('Save');
		await runExternalEvent(() => {
			fireEvent.press(saveButton);
			fireEvent.press(saveButton);
		});

		expect(await readTreatments(database)).toHaveLength(1);
	});

	it('keeps the draft when the write fails, and saves it on the next try', async () => {
		const { database, services } = await renderNewForm();
		await enterText('Procedure', 'Gold inlay');

		services.database.failNextWrite();
		await pressControl('Save');
		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
		await pressControl('Save');

		expect(await readTreatments(database)).toMatchObject([{ procedureName: 'Gold inlay' }]);
	});

	it('stores the picked day and time', async () => {
		const { database } = await renderEditForm();

		await chooseDate('Scheduled date', 'Jan 5, 2027');
		await pressControl(/^Time,/);
		await chooseOption('PM');
		await chooseOption('Hour 2');
		await chooseOption('Minute 30');
		await pressControl('Done');
		await pressControl('Save');

		const expectedFields = { scheduledDate: '2027-01-05', scheduledTime: '14:30' };
		expect(await readTreatments(database)).toMatchObject([expectedFields]);
	});

	it('clears the time with its date', async () => {
		const { database } = await renderEditForm({
			scheduledDate: '2027-02-01',
			scheduledTime: '09:00',
		});

		await pressControl('Clear scheduled date');
		await pressControl('Save');

		const expectedFields = { scheduledDate: null, scheduledTime: null };
		expect(await readTreatments(database)).toMatchObject([expectedFields]);
	});
});

describe('costs', () => {
	it.each(['en-US', 'de-DE'])('saves an unchanged cost as it was in %s', async (languageTag) => {
		const overrides = { locale: createFakeLocale(languageTag) };
		const { database } = await renderEditForm({ costCents: 123456 }, { overrides });

		await pressControl('Save');

		expect(await readTreatments(database)).toMatchObject([{ costCents: 123456 }]);
	});

	it('names the cause of an invalid cost', async () => {
		await renderEditForm();

		await enterText(/^Cost/, '-5');
		await pressControl('Save');

		expect(screen.getByText('The amount cannot be negative.')).toBeOnTheScreen();
	});

	it('stores a currency and a reimbursement from "More details"', async () => {
		const { database } = await renderEditForm({ costCents: 50000 });

		await pressControl(/^More details/);
		await pressControl(/^Currency,/);
		await enterText('Search all currencies', 'forint');
		await chooseOption('HUF · Hungarian Forint');
		await enterText(/^Reimbursed/, '86,40');
		await pressControl('Save');

		const expectedFields = { currencyCode: 'HUF', reimbursedCents: 8640 };
		expect(await readTreatments(database)).toMatchObject([expectedFields]);
	});

	it('clears the reimbursement error once the cost is entered', async () => {
		await renderEditForm();
		await pressControl(/^More details/);
		await enterText(/^Reimbursed/, '10');
		await pressControl('Save');
		expect(screen.getByText('Enter the cost first.')).toBeOnTheScreen();

		await enterText(/^Cost/, '50');

		expect(screen.queryByText('Enter the cost first.')).toBeNull();
	});

	it('shows the extra fields at once when one has a value', async () => {
		await renderEditForm({ costCents: 50000, reimbursedCents: 1000 });

		expect(getInput(/^Reimbursed/)).toHaveDisplayValue('10.00');
	});
});

describe('leaving', () => {
	it('closes a form whose changes were undone without asking', async () => {
		await renderEditForm();
		await chooseOption('Completed');
		await pressControl('Dismiss');
		await chooseOption('Pending');

		await pressControl('Close');

		expect(screen).toHavePathname('/');
	});

	it('keeps a changed draft on "Keep editing"', async () => {
		await renderNewForm();
		await enterText('Notes', 'Ask about the price');

		await pressControl('Close');
		await pressControl('Keep editing');

		expect(getInput('Notes')).toHaveDisplayValue('Ask about the price');
	});

	it('stores nothing on "Discard changes"', async () => {
		const { database } = await renderNewForm();
		await chooseOption('Filling');

		await pressControl('Close');
		await pressControl('Discard changes');

		expect(screen).toHavePathname('/');
		expect(await readTreatments(database)).toEqual([]);
	});
});

describe('deleting', () => {
	it('asks, naming the treatment, and then deletes it', async () => {
		const { database } = await renderEditForm();

		await pressControl('Delete treatment');
		expect(screen.getByText(/^“Filling” will be removed/)).toBeOnTheScreen();
		await pressControl('Delete treatment');

		expect(screen).toHavePathname('/');
		expect(await readTreatments(database)).toEqual([]);
	});

	it('shows the not-found state for a link to a deleted treatment', async () => {
		await renderApp({ url: '/treatment/deleted' });

		expect(screen.getByText('Treatment not found')).toBeOnTheScreen();
	});
});
