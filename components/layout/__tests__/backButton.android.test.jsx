import { chooseOption, pressBackButton, pressControl } from '@/test/support/interactions';
import { addReferral, createPhotos } from '@/test/support/records';
import { renderApp, TABLET_SIZE } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

describe('the back button', () => {
	it('asks before leaving a changed form', async () => {
		await renderApp({ url: '/treatment/new' });
		await chooseOption('Filling');

		await pressBackButton();

		expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	});

	it('closes a picker and leaves the form beneath it', async () => {
		await renderApp({ url: '/treatment/new' });
		await pressControl(/^Scheduled date,/);

		await pressBackButton();

		expect(screen.queryByText('January 2027')).toBeNull();
		expect(screen).toHavePathname('/treatment/new');
	});

	it('closes a confirmation before the viewer beneath it', async () => {
		await renderApp({
			url: '/referral/stored',
			prepareData: async (database, services) =>
				addReferral(database, { id: 'stored', photos: await createPhotos(services, 1) }),
		});
		await pressControl('Photo 1 of 1');
		await pressControl('Delete photo');

		await pressBackButton();

		expect(screen.queryByText('Delete photo 1?')).toBeNull();
		expect(screen.getByText('1 of 1')).toBeOnTheScreen();
	});

	it('asks before closing a changed draft beside its list', async () => {
		await renderApp({ url: '/treatments', windowSize: TABLET_SIZE });
		await pressControl('Add treatment');
		await chooseOption('Filling');

		await pressBackButton();

		expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
	});
});
