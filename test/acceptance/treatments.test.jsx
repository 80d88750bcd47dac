import { countRecords } from '@/database/snapshot';
import {
	chooseDate,
	chooseOption,
	getControl,
	longPressControl,
	openTab,
	pressControl,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

it('check 1: a fresh install shows 32 healthy teeth and two empty lists', async () => {
	await renderApp();
	expect(screen.getAllByRole('button', { name: /, healthy$/ })).toHaveLength(32);

	await openTab('Treatments');
	expect(screen.getByText('No treatments yet')).toBeOnTheScreen();

	await openTab('Referrals');
	expect(screen.getByText('No referrals yet')).toBeOnTheScreen();
});

it('check 2: a pending treatment colours its tooth and appears in Pending', async () => {
	await renderApp();

	await pressControl(/^#3 /);
	await pressControl('Add treatment');
	await chooseOption('Crown');
	await chooseDate('Scheduled date', 'Jan 17, 2027');
	await pressControl('Save');
	await pressControl('Back');

	expect(getControl('#3 Upper right first molar, pending treatment')).toBeOnTheScreen();
	await openTab('Treatments');
	expect(getControl('Crown, #3, Jan 17, 2027')).toBeOnTheScreen();
});

it('check 3: completing a treatment prompts with today and moves it to the history', async () => {
	await renderApp({
		url: '/treatments',
		prepareData: (database) =>
			addTreatment(database, {
				procedureName: 'Crown',
				procedureType: 'crown',
				toothNumbers: [3],
				scheduledDate: '2027-01-17',
			}),
	});

	await pressControl(/^Crown, #3/);
	await chooseOption('Completed');
	expect(getControl('Jan 10, 2027', 'radio')).toBeChecked();
	await pressControl('Done');
	await pressControl('Save');

	expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
	await chooseOption('History');
	expect(getControl('Crown, #3, Jan 10, 2027')).toBeOnTheScreen();
	await openTab('Chart');
	await pressControl('#3 Upper right first molar, treated, crown');
	expect(getControl('Crown, Jan 10, 2027, No provider')).toBeOnTheScreen();
});

it('check 4: a future completed date blocks the save with a field error', async () => {
	const { database } = await renderApp({ url: '/treatment/new' });

	await chooseOption('Filling');
	await chooseOption('Completed');
	await chooseOption('Jan 11, 2027');
	await pressControl('Done');
	await pressControl('Save');

	expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
	expect(await countRecords(database)).toMatchObject({ treatments: 0 });
});

it('check 5: a tooth marked missing by a long press stays missing after a restart', async () => {
	const { restartApp } = await renderApp();

	await longPressControl(/^#17 /);
	await pressControl('Mark as missing');
	await restartApp();

	expect(getControl('#17 Lower left third molar, missing')).toBeOnTheScreen();
});
