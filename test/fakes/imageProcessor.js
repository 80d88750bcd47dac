import { writeCacheFile } from '@/test/fakes/cacheFiles';
import { TINY_JPEG } from '@/test/fakes/tinyJpeg';

/** Writes a tiny JPEG to the cache of the fake `files` for each source that exists there. */
export function createFakeImageProcessor(files) {
	let failingIndex = null;

	const imageProcessor = {
		sourceUris: [],
		async encodeJpeg(uri) {
			const index = imageProcessor.sourceUris.length;
			imageProcessor.sourceUris.push(uri);
			if (index === failingIndex || (await files.getFileSize(uri)) === null) {
				throw new Error(`Cannot decode the image at uri ${uri}`);
			}
			const { bytes, width, height } = TINY_JPEG;
			return { uri: writeCacheFile(files, 'jpg', bytes), width, height };
		},
		/** Fails one later call of `encodeJpeg`: 0 is the next call, 1 the call after it. */
		failPhotoAt(index) {
			failingIndex = imageProcessor.sourceUris.length + index;
		},
	};
	return imageProcessor;
}
