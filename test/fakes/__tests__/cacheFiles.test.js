import { createFakeServices } from '@/test/fakes/index';
import { TINY_JPEG } from '@/test/fakes/tinyJpeg';

describe('fakes that use the cache directory', () => {
	it('picks no more than maxCount JPEG files', async () => {
		const { files, imagePicker } = createFakeServices();
		imagePicker.setPhotoCount(5);

		const { uris } = await imagePicker.pickPhotos(2);

		expect(uris.map((uri) => files.getFileBytes(uri))).toEqual([TINY_JPEG.bytes, TINY_JPEG.bytes]);
	});

	it('fails to process only the chosen photo', async () => {
		const { imagePicker, imageProcessor } = createFakeServices();
		imagePicker.setPhotoCount(3);
		const { uris } = await imagePicker.pickPhotos(3);
		imageProcessor.failPhotoAt(1);

		const results = await Promise.allSettled(uris.map((uri) => imageProcessor.encodeJpeg(uri)));

		expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
	});

	it('keeps the bytes of a shared file after its deletion', async () => {
		const { files, printer, sharing } = createFakeServices();
		const uri = await printer.createPdf({ html: '<h1>Summary</h1>', width: 595, height: 842 });

		await sharing.shareFile(uri, { mimeType: 'application/pdf' });
		await files.deleteEntry(uri);

		expect(new TextDecoder().decode(sharing.sharedFiles[0].bytes)).toBe('<h1>Summary</h1>');
	});
});
