import { getPhotoDirectory, getPhotoUri } from '@/lib/storagePaths';

/**
 * Re-encodes a picked image into the photo directory. The file has no row until its form is saved.
 * @param {{ files: object, ids: object, imageProcessor: object }} services
 * @param {string} sourceUri From the image picker.
 * @returns {Promise<{ id: string, fileName: string, width: number, height: number }>}
 */
export async function importPhoto({ files, ids, imageProcessor }, sourceUri) {
	const { uri, width, height } = await imageProcessor
		.encodeJpeg(sourceUri)
		// The source is the picker's cache copy, which still holds the location in its EXIF data.
		.finally(() => files.deleteEntry(sourceUri).catch(() => {}));
	const id = ids.createId();
	const fileName = `${id}.jpg`;
	await files.createDirectory(getPhotoDirectory(files));
	await files.moveFile(uri, getPhotoUri(files, fileName));
	return { id, fileName, width, height };
}
