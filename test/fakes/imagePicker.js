import { writeCacheFile } from '@/test/fakes/cacheFiles';
import { TINY_JPEG } from '@/test/fakes/tinyJpeg';

/** A camera and a photo library that write their photos to the cache of the fake `files`. */
export function createFakeImagePicker(files) {
	let outcome = 'picked';
	let libraryPhotoCount = 1;

	function createResult(photoCount) {
		if (outcome === 'rejected') throw new Error("Image picker outcome is set to 'rejected'");
		if (outcome !== 'picked') return { status: outcome, uris: [] };

		const uris = Array.from({ length: photoCount }, () =>
			writeCacheFile(files, 'jpg', TINY_JPEG.bytes),
		);
		return { status: 'picked', uris };
	}

	const imagePicker = {
		requests: [],
		async takePhoto() {
			imagePicker.requests.push({ source: 'camera' });
			return createResult(1);
		},
		async pickPhotos(maxCount) {
			imagePicker.requests.push({ source: 'library', maxCount });
			return createResult(Math.min(libraryPhotoCount, maxCount));
		},
		/** @param {'picked' | 'cancelled' | 'denied' | 'rejected'} nextOutcome */
		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},
		/** Sets how many photos the user selects in the library. */
		setPhotoCount(photoCount) {
			libraryPhotoCount = photoCount;
		},
	};
	return imagePicker;
}
