import { updateTooth } from '@/database/teeth';
import {
	chooseDate,
	chooseOption,
	enterText,
	getControl,
	getControlNames,
	pressControl,
} from '@/test/support/interactions';
import { addReferral, addTreatment, createPhotos } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

function renderTooth(prepareData) {
	return renderApp({ url: '/tooth/3', prepareData });
}

function markMissing(database, missingSince) {
	return updateTooth(database, 3, { isMissing: true, missingSince });
}

describe('tooth detail', () => {
	it('lists pending work, then completed work from newest to oldest', async () => {
		await renderTooth(async (database) => {
			await addTreatment(database, { toothNumbers: [3], completedDate: '2012' });
			await addTreatment(database, { toothNumbers: [3], completedDate: '2021-03' });
			await addTreatment(database, { toothNumbers: [3] });
			await addTreatment(database, { toothNumbers: [3], status: 'cancelled' });
			await addTreatment(database, { toothNumbers: [4] });
		});

		expect(getControlNames(/^Filling/)).toEqual([
			'Filling, #3, No date yet',
			'Filling, Mar 2021, No provider',
			'Filling, 2012, No provider',
		]);
	});

	it('lists the referrals of the tooth', async () => {
		await renderTooth((database) => addReferral(database, { toothNumbers: [3] }));

		await pressControl(/^Northgate Endodontics/);

		expect(screen.getByText('Edit referral')).toBeOnTheScreen();
	});

	it('shows the photos of both treatments and referrals', async () => {
		await renderTooth(async (database, services) => {
			await addTreatment(database, { toothNumbers: [3], photos: await createPhotos(services, 1) });
			await addReferral(database, { toothNumbers: [3], photos: await createPhotos(services, 2) });
		});

		expect(getControlNames(/^Photo \d/)).toHaveLength(3);
	});

	it('shows more photos than one page on request', async () => {
		await renderTooth(async (database, services) => {
			await addTreatment(database, { toothNumbers: [3], photos: await createPhotos(services, 16) });
			await addReferral(database, { toothNumbers: [3], photos: await createPhotos(services, 16) });
		});

		await pressControl('Show more: Photos');

		expect(getControlNames(/^Photo \d/)).toHaveLength(32);
	});

	it('steps to the next tooth', async () => {
		await renderTooth();

		await pressControl('Next tooth');

		expect(screen.getByText('#4 Upper right second premolar')).toBeOnTheScreen();
	});

	it('steps back from the first tooth to the last', async () => {
		await renderApp({ url: '/tooth/1' });

		await pressControl('Previous tooth');

		expect(screen.getByText('#32 Lower right third molar')).toBeOnTheScreen();
	});

	it('saves a note', async () => {
		await renderTooth();

		await pressControl('Add a note');
		await enterText('Note on #3 Upper right first molar', 'Sensitive to cold');
		await pressControl('Save');

		expect(getControl('Edit note: Sensitive to cold')).toBeOnTheScreen();
	});

	it('shows the not-found state for a number that is no tooth', async () => {
		await renderApp({ url: '/tooth/33' });

		expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
	});
});

describe('a missing tooth', () => {
	it('keeps its history when it is marked present', async () => {
		await renderTooth(async (database) => {
			await addTreatment(database, { toothNumbers: [3], completedDate: '2012' });
			await markMissing(database, null);
		});

		await pressControl('Missing', 'switch');
		await pressControl('Mark as present');

		expect(getControl('Missing', 'switch')).not.toBeChecked();
		expect(getControl('Filling, 2012, No provider')).toBeOnTheScreen();
	});

	it('takes a year as its missing-since date', async () => {
		await renderTooth((database) => markMissing(database, null));

		await pressControl('Missing since, Not set');
		await chooseOption('Year');
		await chooseOption('2015');
		await pressControl('Done');

		expect(getControl('Missing since, 2015')).toBeOnTheScreen();
	});

	it('refuses a missing-since date in the future', async () => {
		await renderTooth((database) => markMissing(database, null));

		await chooseDate('Missing since', 'Jan 11, 2027');

		expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
	});

	it('clears its missing-since date', async () => {
		await renderTooth((database) => markMissing(database, '2015'));

		await pressControl('Missing since, 2015');
		await pressControl('Clear');

		expect(getControl('Missing since, Not set')).toBeOnTheScreen();
	});
});

describe('the whole story of a tooth', () => {
	async function recordTreatment(typeLabel, year, enterDetails) {
		await pressControl('Add treatment');
		await chooseOption(typeLabel);
		await chooseOption('Completed');
		await chooseOption('Year');
		await chooseOption(year);
		await pressControl('Done');
		await enterDetails?.();
		await pressControl('Save');
	}

	async function enterImplantDetails() {
		await enterText(/^Cost/, '2,400');
		await pressControl(/^More details/);
		await enterText(/^Reimbursed/, '900');
		await pressControl('Add photo');
		await pressControl('Take a photo');
	}

	it('ends as a missing tooth with a crowned implant', async () => {
		await renderTooth();

		await recordTreatment('Filling', '2012');
		await recordTreatment('Root canal', '2018');
		await recordTreatment('Crown', '2018');
		await recordTreatment('Extraction', '2025');
		await pressControl('Mark as missing');
		await recordTreatment('Implant', '2025', enterImplantDetails);
		await recordTreatment('Crown', '2026');
		expect(getControl('Implant, 2025, No provider · 1 photo')).toBeOnTheScreen();
		await pressControl('Back');

		expect(getControl('#3 Upper right first molar, missing, implant, crown')).toBeOnTheScreen();
	});
});
