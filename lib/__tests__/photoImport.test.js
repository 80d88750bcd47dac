import { importPhoto } from '@/lib/photoImport';
import { createFakeServices } from '@/test/fakes';
import { TINY_JPEG } from '@/test/fakes/tinyJpeg';

async function importFrom(sourceUri) {
	const services = createFakeServices();
	services.files.setFileBytes(sourceUri, TINY_JPEG.bytes);
	await importPhoto(services, sourceUri);
	return services.files;
}

describe('importPhoto', () => {
	it("deletes the picker's copy in the cache", async () => {
		const files = await importFrom('file:///cache/ImagePicker/copy.jpg');

		expect(await files.getFileSize('file:///cache/ImagePicker/copy.jpg')).toBeNull();
	});

	it("keeps the user's original file", async () => {
		const files = await importFrom('content://provider/original');

		expect(files.getFileBytes('content://provider/original')).toEqual(TINY_JPEG.bytes);
	});
});
