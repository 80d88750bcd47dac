import { deleteTemporaryFiles } from '@/backup/temporaryFiles';
import { createFakeFiles } from '@/test/fakes/files';

function createFilesAt(uris) {
	return createFakeFiles({ initialEntries: uris.map((uri) => [uri, new Uint8Array(1)]) });
}

describe('deleteTemporaryFiles', () => {
	it.each([
		'backup/a.dentalbackup',
		'restore/attempt/a.jpg',
		'share/a.pdf',
		'DocumentPicker/a.json',
		'ImageManipulator/a.jpg',
		'ImagePicker/a.heic',
		'Print/a.pdf',
	])('deletes %s from the cache', async (path) => {
		const files = createFilesAt([`file:///cache/${path}`]);

		await deleteTemporaryFiles(files);

		expect(files.listAllUris()).toEqual([]);
	});

	it('keeps photos and other cache files', async () => {
		const uris = ['file:///documents/photos/a.jpg', 'file:///cache/fonts/a.ttf'];
		const files = createFilesAt(uris);

		await deleteTemporaryFiles(files);

		expect(files.listAllUris()).toEqual(uris);
	});

	it('continues after a failed deletion', async () => {
		const files = createFilesAt(['file:///cache/backup/a', 'file:///cache/Print/a']);
		files.failNextCall('deleteEntry');

		await deleteTemporaryFiles(files);

		expect(files.listAllUris()).toEqual(['file:///cache/backup/a']);
	});
});
