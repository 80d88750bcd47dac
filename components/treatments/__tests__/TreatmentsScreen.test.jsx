import { updateSettings } from '@/database/settings';
import { getTreatment } from '@/database/treatments';
import {
	chooseOption,
	enterText,
	getControl,
	getControlNames,
	openTab,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

function renderTreatments(treatments, settings = {}) {
	return renderApp({
		url: '/treatments',
		async prepareData(database) {
			await updateSettings(database, { toothNotation: 'universal', ...settings });
			for (const fields of treatments) await addTreatment(database, fields);
		},
	});
}

function getRowNames() {
	return getControlNames(/^(Filling|Cleaning|Couronne|O'Brien)/);
}

async function completeFirstTreatment() {
	await pressControl(/^Complete /);
	await pressControl('Mark completed');
}

describe('Pending', () => {
	it('sorts by date with undated last, and labels the overdue', async () => {
		await renderTreatments([{}, { scheduledDate: '2027-02-01' }, { scheduledDate: '2026-12-14' }]);

		expect(getRowNames()).toEqual([
			'Filling, Overdue, Whole mouth, Dec 14, 2026',
			'Filling, Whole mouth, Feb 1, 2027',
			'Filling, Whole mouth, No date yet',
		]);
	});

	it('follows the date on return to the foreground after midnight', async () => {
		const { services } = await renderTreatments([{ scheduledDate: '2027-03-10' }]);

		await runExternalEvent(() => {
			services.appState.setState('background');
			jest.setSystemTime(new Date(2027, 2, 11, 0, 1));
			services.appState.setState('active');
		});
		await pressControl(/^Complete /);

		expect(screen.getByText('Overdue', { includeHiddenElements: true })).toBeOnTheScreen();
		expect(getControl('Mar 11, 2027', 'radio')).toBeChecked();
	});

	it('marks a treatment overdue at midnight while the app stays open', async () => {
		await renderTreatments([{ scheduledDate: '2027-01-10' }]);

		await runExternalEvent(() => jest.advanceTimersByTime(12 * 60 * 60 * 1000));

		expect(screen.getByText('Overdue')).toBeOnTheScreen();
	});
});

describe('History', () => {
	const HISTORY = [
		{ completedDate: '2012', toothNumbers: [3, 14], costCents: 0 },
		{ procedureName: 'Cleaning', completedDate: '2026-10-01' },
		{ status: 'cancelled', scheduledDate: '2026-05-04', toothNumbers: [3] },
	];

	function getHeadings() {
		return screen.getAllByRole('heading').map((heading) => heading.props.children);
	}

	it('sorts newest first, with a cancelled treatment at its scheduled date', async () => {
		await renderTreatments(HISTORY);

		await chooseOption('History');

		expect(getRowNames()).toEqual([
			'Cleaning, Whole mouth, Oct 1, 2026',
			'Filling, Cancelled, #3, May 4, 2026',
			'Filling, #3, #14, 2012 · $0.00',
		]);
	});

	it('has a heading for each year', async () => {
		await renderTreatments(HISTORY);

		await chooseOption('History');

		expect(getHeadings()).toEqual(['Treatments', '2026', '2012']);
	});

	it('groups by tooth, with whole-mouth work last', async () => {
		await renderTreatments(HISTORY);

		await chooseOption('History');
		await chooseOption('By tooth');

		expect(getHeadings()).toEqual([
			'Treatments',
			'#3 Upper right first molar',
			'#14 Upper left first molar',
			'Whole mouth',
		]);
	});
});

describe('completing from the list', () => {
	const CLEANING = { procedureName: 'Cleaning', procedureType: 'cleaning' };

	it('takes two taps', async () => {
		const { database } = await renderTreatments([{ id: 'filling' }]);

		await completeFirstTreatment();

		const expectedFields = { status: 'completed', completedDate: '2027-01-10' };
		expect(await getTreatment(database, 'filling')).toMatchObject(expectedFields);
	});

	it('shows a failed write in the prompt', async () => {
		const { services } = await renderTreatments([{}]);
		services.database.failNextWrite();

		await completeFirstTreatment();

		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
	});

	it('offers to mark the teeth of an extraction missing', async () => {
		await renderTreatments([{ procedureType: 'extraction', toothNumbers: [1, 16] }]);

		await completeFirstTreatment();
		await pressControl('Mark as missing');
		await openTab('Chart');

		expect(getControlNames(/, missing$/)).toHaveLength(2);
	});

	it('offers the next cleaning in six months', async () => {
		await renderTreatments([CLEANING]);

		await completeFirstTreatment();
		await pressControl('Schedule cleaning');

		expect(getRowNames()).toEqual(['Cleaning, Whole mouth, Jul 10, 2027']);
	});

	it('offers no cleaning while another is pending', async () => {
		await renderTreatments([CLEANING, CLEANING]);

		await completeFirstTreatment();

		expect(screen.queryByText('Schedule your next cleaning?')).toBeNull();
	});
});

describe('search', () => {
	const TREATMENTS = [
		{ toothNumbers: [3] },
		{ toothNumbers: [13] },
		{ procedureName: 'Couronne céramique', toothNumbers: [30] },
		{ procedureName: "O'Brien; 50% <b>" },
	];

	it.each([
		['3', 'Filling, #3, No date yet'],
		['CERAMIQUE', 'Couronne céramique, #30, No date yet'],
		['premolar', 'Filling, #13, No date yet'],
		["O'Brien; 50% <b>", "O'Brien; 50% <b>, Whole mouth, No date yet"],
	])('finds one treatment for "%s"', async (searchText, expectedName) => {
		await renderTreatments(TREATMENTS);

		await enterText('Search treatments', searchText);

		expect(getRowNames()).toEqual([expectedName]);
	});

	it('reads a number in the chosen notation', async () => {
		await renderTreatments(TREATMENTS, { toothNotation: 'fdi' });

		await enterText('Search treatments', '16');

		expect(getRowNames()).toEqual(['Filling, 16, No date yet']);
	});

	it('leads from no results back to all treatments', async () => {
		await renderTreatments(TREATMENTS);

		await enterText('Search treatments', 'veneer');
		await pressControl('Show all');

		expect(getRowNames()).toHaveLength(4);
	});
});
