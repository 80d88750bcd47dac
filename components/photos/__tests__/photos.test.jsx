import { getReferral } from '@/database/referrals';
import { getTreatment } from '@/database/treatments';
import {
	getControl,
	getControlNames,
	longPressControl,
	openTab,
	pressControl,
} from '@/test/support/interactions';
import { addReferral, addTreatment, createPhotos, listPhotoFiles } from '@/test/support/records';
import { renderApp, TABLET_SIZE } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

function renderReferral(photoCount) {
	return renderApp({
		url: '/referral/stored',
		prepareData: async (database, services) =>
			addReferral(database, { id: 'stored', photos: await createPhotos(services, photoCount) }),
	});
}

async function addFromLibrary(services, photoCount) {
	services.imagePicker.setPhotoCount(photoCount);
	await pressControl('Add photo');
	await pressControl(/^Choose from library/);
}

async function deleteFirstPhoto() {
	await longPressControl(/^Photo 1 /);
	await pressControl('Delete photo');
}

describe('adding photos', () => {
	it('limits the library to the photos that still fit', async () => {
		const { services } = await renderReferral(18);

		await addFromLibrary(services, 5);

		expect(services.imagePicker.requests.at(-1)).toEqual({ source: 'library', maxCount: 2 });
	});

	it('keeps the others and says so when one fails', async () => {
		const { services } = await renderReferral(0);
		services.imageProcessor.failPhotoAt(1);

		await addFromLibrary(services, 3);

		expect(getControlNames(/^Photo \d/)).toHaveLength(2);
		expect(screen.getByText(/^1 photo could not be added/)).toBeOnTheScreen();
	});

	it('shows progress and holds Save back while a photo is processed', async () => {
		const { services } = await renderReferral(0);
		services.imageProcessor.encodeJpeg = () => new Promise(() => {});

		await addFromLibrary(services, 3);

		expect(screen.getByText('Adding photo 1 of 3')).toBeOnTheScreen();
		expect(getControl('Save')).toBeBusy();
	});

	it('holds Save back while the picker is still loading the chosen photos', async () => {
		const { services } = await renderReferral(0);
		services.imagePicker.pickPhotos = () => new Promise(() => {});

		await addFromLibrary(services, 3);

		expect(getControl('Save')).toBeBusy();
	});

	it('keeps a photo that was saved elsewhere while a tablet draft was open', async () => {
		const { database, services } = await renderApp({
			url: '/referrals',
			windowSize: TABLET_SIZE,
			prepareData: (preparedDatabase) =>
				addReferral(preparedDatabase, { id: 'stored', toothNumbers: [3] }),
		});
		await pressControl(/^Northgate/);
		await addFromLibrary(services, 1);

		await openTab('Chart');
		await pressControl(/^#3 /);
		await pressControl(/^Northgate/);
		await addFromLibrary(services, 2);
		await pressControl('Save');
		await openTab('Referrals');
		await pressControl('Save');

		expect((await getReferral(database, 'stored')).photos).toHaveLength(3);
	});

	it('leaves no copy of the original in the cache', async () => {
		const { services } = await renderReferral(0);

		await addFromLibrary(services, 2);

		expect(services.files.listAllUris().filter((uri) => uri.includes('/cache/'))).toEqual([]);
	});

	it('stores them on a treatment too', async () => {
		const { database, services } = await renderApp({
			url: '/treatment/stored',
			prepareData: (preparedDatabase) => addTreatment(preparedDatabase, { id: 'stored' }),
		});

		await pressControl(/^More details/);
		await addFromLibrary(services, 2);
		await pressControl('Save');

		expect((await getTreatment(database, 'stored')).photos).toHaveLength(2);
		expect(await listPhotoFiles(services)).toHaveLength(2);
	});
});

describe('photo files', () => {
	it('are as they were after the form is discarded', async () => {
		const { services } = await renderReferral(2);
		const storedFileNames = await listPhotoFiles(services);

		await addFromLibrary(services, 2);
		await deleteFirstPhoto();
		await pressControl('Close');
		await pressControl('Discard changes');

		expect(await listPhotoFiles(services)).toEqual(storedFileNames);
	});

	it('lose a deleted photo on Save', async () => {
		const { services } = await renderReferral(2);
		const [, keptFileName] = await listPhotoFiles(services);

		await deleteFirstPhoto();
		await pressControl('Save');

		expect(await listPhotoFiles(services)).toEqual([keptFileName]);
	});

	it('are deleted with their referral', async () => {
		const { services } = await renderReferral(2);

		await pressControl('Delete referral');
		await pressControl('Delete referral');

		expect(await listPhotoFiles(services)).toEqual([]);
	});

	it('are deleted at launch when no record refers to them', async () => {
		const { services } = await renderApp({
			prepareData: (_database, preparedServices) => createPhotos(preparedServices, 1),
		});

		expect(await listPhotoFiles(services)).toEqual([]);
	});

	it('are replaced by a placeholder when they cannot be loaded', async () => {
		await renderReferral(1);

		fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'Not found' } });

		expect(screen.getByText('Photo not available')).toBeOnTheScreen();
	});
});

describe('the viewer', () => {
	it('steps to the next photo', async () => {
		await renderReferral(5);

		await pressControl('Photo 1 of 5');
		await pressControl('Next photo');

		expect(screen.getByText('2 of 5')).toBeOnTheScreen();
	});

	it('shares the photo that it shows', async () => {
		const { services } = await renderReferral(2);
		const [, secondFileName] = await listPhotoFiles(services);

		await pressControl('Photo 2 of 2');
		await pressControl('Share photo');

		const expectedUri = `file:///documents/photos/${secondFileName}`;
		expect(services.sharing.sharedFiles).toMatchObject([{ uri: expectedUri }]);
	});

	it('deletes the last photo and shows the one before it', async () => {
		await renderReferral(3);

		await pressControl('Photo 3 of 3');
		await pressControl('Delete photo');
		await pressControl('Delete photo');

		expect(screen.getByText('2 of 2')).toBeOnTheScreen();
	});
});
