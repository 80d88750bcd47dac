import { getTreatment } from '@/database/treatments';
import {
	chooseOption,
	enterText,
	getControl,
	getInput,
	pressControl,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { PHONE_SIZE, renderApp, resizeWindow, TABLET_SIZE } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

function renderTreatments(windowSize) {
	return renderApp({
		url: '/treatments',
		windowSize,
		async prepareData(database) {
			await addTreatment(database, { id: 'filling' });
			await addTreatment(database, { procedureName: 'Crown' });
		},
	});
}

async function startDraft(windowSize) {
	const app = await renderTreatments(windowSize);
	await pressControl(/^Filling, /);
	await enterText('Notes', 'Unsaved');
	return app;
}

describe('the wide layout', () => {
	it('is not used at 699 pt', async () => {
		await renderTreatments({ width: 699, height: 1000 });

		await pressControl(/^Filling, /);

		expect(screen).toHavePathname('/treatment/filling');
	});

	it('shows the selected tooth beside the chart', async () => {
		await renderApp({ windowSize: TABLET_SIZE });

		await pressControl(/^#3 /);

		expect(screen.getByRole('heading', { name: '#3 Upper right first molar' })).toBeOnTheScreen();
		expect(getControl(/^#4 /)).toBeOnTheScreen();
	});

	it('keeps a draft when the window narrows and widens again', async () => {
		await startDraft(TABLET_SIZE);

		await resizeWindow(PHONE_SIZE);
		await resizeWindow(TABLET_SIZE);

		expect(getInput('Notes')).toHaveDisplayValue('Unsaved');
		expect(getControl(/^Filling, .*selected$/)).toBeOnTheScreen();
	});

	it('puts the list beside a pushed draft when the window widens', async () => {
		await startDraft(PHONE_SIZE);

		await resizeWindow(TABLET_SIZE);

		expect(getInput('Notes')).toHaveDisplayValue('Unsaved');
		expect(getControl(/^Filling, .*selected$/)).toBeOnTheScreen();
	});

	it('asks before another row replaces a changed draft', async () => {
		await startDraft(TABLET_SIZE);

		await pressControl(/^Crown, /);
		await pressControl('Discard changes');

		expect(getInput('Procedure')).toHaveDisplayValue('Crown');
	});

	it('switches rows without asking after a save', async () => {
		await startDraft(TABLET_SIZE);

		await pressControl('Save');
		await pressControl(/^Crown, /);

		expect(getInput('Procedure')).toHaveDisplayValue('Crown');
	});

	it('selects a new record once it is saved', async () => {
		await renderTreatments(TABLET_SIZE);

		await pressControl('Add treatment');
		await chooseOption('Bridge');
		await pressControl('Save');

		expect(getControl(/^Bridge, .*selected$/)).toBeOnTheScreen();
	});

	it('does not undo a completion from the list when the open draft is saved', async () => {
		const { database } = await startDraft(TABLET_SIZE);

		await pressControl(/^Complete Filling/);
		await pressControl('Mark completed');
		await pressControl('Save');

		const expectedFields = { status: 'completed', notes: 'Unsaved' };
		expect(await getTreatment(database, 'filling')).toMatchObject(expectedFields);
	});

	it('empties the pane after a delete', async () => {
		await startDraft(TABLET_SIZE);

		await pressControl('Delete treatment');
		await pressControl('Delete treatment');

		expect(screen.getByText('No treatment selected')).toBeOnTheScreen();
	});
});
