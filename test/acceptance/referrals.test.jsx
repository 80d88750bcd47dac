import {
	chooseOption,
	enterText,
	getControl,
	getInput,
	pressControl,
} from '@/test/support/interactions';
import { addProvider, addReferral, createPhotos } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

it('check 6: a referral with two photos shows in its section and its photos open', async () => {
	const { services } = await renderApp({
		url: '/referrals',
		prepareData: (database) => addProvider(database, { name: 'Northgate' }),
	});
	services.imagePicker.setPhotoCount(2);

	await pressControl('Add referral');
	await chooseOption('Endodontics');
	await pressControl(/^Specialist,/);
	await chooseOption('Northgate');
	await enterText('Reason', 'Lingering pain');
	await pressControl('Add photo');
	await pressControl(/^Choose from library/);
	await pressControl('Save');

	const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
	expect(headings).toEqual(['Referrals', 'Endodontics']);
	expect(screen.getByText('2 photos')).toBeOnTheScreen();
	await pressControl(/^Northgate/);
	await pressControl('Photo 2 of 2');
	expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('check 7: with 20 photos, Add photo is disabled and the limit is explained', async () => {
	await renderApp({
		url: '/referral/full',
		prepareData: async (database, services) =>
			addReferral(database, { id: 'full', photos: await createPhotos(services, 20) }),
	});

	expect(getControl('Add photo')).toBeDisabled();
	expect(screen.getByText(/limit of 20 photos/)).toBeOnTheScreen();
});

it('check 8: a denied camera permission is explained, with a button to the settings', async () => {
	const { services } = await renderApp({ url: '/referral/new' });
	services.imagePicker.setOutcome('denied');

	await pressControl('Add photo');
	await pressControl('Take a photo');

	expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
	await pressControl('Open settings');
	expect(services.links.systemSettingsOpenCount).toBe(1);
});

it('check 12: at 700 pt, Referrals shows the list and the detail side by side', async () => {
	await renderApp({
		url: '/referrals',
		windowSize: { width: 700, height: 1000 },
		prepareData: (database) => addReferral(database),
	});
	expect(screen.getByText('No referral selected')).toBeOnTheScreen();

	await pressControl(/^Northgate Endodontics/);

	expect(getControl(/^Northgate Endodontics.*selected$/)).toBeOnTheScreen();
	expect(getInput('Reason')).toHaveDisplayValue('Lingering pain');
});
