import {
	createPhotoDraft,
	getIds,
	getPageIds,
	openTestDatabase,
} from '@/database/__tests__/testDatabase';
import { deleteOrphanedPhotoFiles, deleteUnreferencedPhotoFiles } from '@/database/photoFiles';
import { listToothPhotos } from '@/database/photos';
import { deleteReferral, getReferral } from '@/database/referrals';
import { deleteTreatment, getTreatment } from '@/database/treatments';
import { addReferral, addTreatment, listPhotoFiles } from '@/test/support/records';

let database;
let services;

beforeEach(async () => {
	({ database, services } = await openTestDatabase());
});

function createPhotoDrafts(...ids) {
	return ids.map((id) => createPhotoDraft(services, id));
}

describe.each([
	['a treatment', addTreatment, getTreatment, deleteTreatment],
	['a referral', addReferral, getReferral, deleteReferral],
])('the photos of %s', (_, saveRecord, getRecord, deleteRecord) => {
	let id;
	let photos;

	beforeEach(async () => {
		id = await saveRecord(database, { photos: createPhotoDrafts('c', 'b') });
		({ photos } = await getRecord(database, id));
	});

	it('stay in the order that they were added', async () => {
		await saveRecord(database, { id, photos: [...photos, ...createPhotoDrafts('a')] });

		expect(getIds((await getRecord(database, id)).photos)).toEqual(['c', 'b', 'a']);
	});

	it('are counted', async () => {
		expect((await getRecord(database, id)).photoCount).toBe(2);
	});

	it('lose their file when an edit removes them', async () => {
		await saveRecord(database, { id, photos: [photos[0]] });

		expect(await listPhotoFiles(services)).toEqual(['c.jpg']);
	});

	it('lose their files when the record is deleted', async () => {
		await deleteRecord(database, id);

		expect(await listPhotoFiles(services)).toEqual([]);
	});

	it('keep their files when the deletion rolls back', async () => {
		services.database.failNthWrite(2);

		await expect(deleteRecord(database, id)).rejects.toThrow('disk is full');

		expect(await listPhotoFiles(services)).toHaveLength(2);
	});

	it('do not fail a save when a file cannot be deleted', async () => {
		services.files.failNextCall('deleteEntry');

		await expect(saveRecord(database, { id, photos: [] })).resolves.toBe(id);
	});
});

describe('listToothPhotos', () => {
	it("lists the photos of the tooth's treatments and referrals, newest first", async () => {
		await addTreatment(database, { toothNumbers: [3, 4], photos: createPhotoDrafts('xray') });
		await addReferral(database, { toothNumbers: [3], photos: createPhotoDrafts('letter') });
		await addTreatment(database, { toothNumbers: [4], photos: createPhotoDrafts('other') });

		expect(await getPageIds(listToothPhotos(database, { toothNumber: 3 }))).toEqual([
			'letter',
			'xray',
		]);
	});
});

describe('deleteUnreferencedPhotoFiles', () => {
	it('deletes only the given files that no row refers to', async () => {
		const [savedPhoto] = createPhotoDrafts('saved', 'discarded', 'unlisted');
		await addTreatment(database, { photos: [savedPhoto] });

		await deleteUnreferencedPhotoFiles(database, ['saved.jpg', 'discarded.jpg']);

		expect((await listPhotoFiles(services)).sort()).toEqual(['saved.jpg', 'unlisted.jpg']);
	});
});

describe('deleteOrphanedPhotoFiles', () => {
	beforeEach(async () => {
		const [savedPhoto] = createPhotoDrafts('saved', 'orphan');
		await addTreatment(database, { photos: [savedPhoto] });
	});

	it('deletes the files that no row refers to', async () => {
		await deleteOrphanedPhotoFiles(database);

		expect(await listPhotoFiles(services)).toEqual(['saved.jpg']);
	});

	it('deletes nothing when the rows cannot be read', async () => {
		services.database.setReadFailure(true);

		await deleteOrphanedPhotoFiles(database);

		expect(await listPhotoFiles(services)).toHaveLength(2);
	});
});
