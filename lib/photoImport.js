import { getPhotoDirectory, getPhotoUri } from '@/lib/storagePaths';

// The copy still holds the location in its EXIF data. Android can also return a content:// URI,
// which is the user's original.
async function deletePickerCopy(files, uri) {
	if (uri.startsWith('file:')) await files.deleteEntry(uri).catch(() => {});
}

/**
 * Re-encodes a picked image into the photo directory. The file has no row until its form is saved.
 * @param {{ files: object, ids: object, imageProcessor: object }} services
 * @param {string} sourceUri From the image picker.
 * @returns {Promise<{ id: string, fileName: string, width: number, height: number }>}
 */
export async function importPhoto({ files, ids, imageProcessor }, sourceUri) {
	const { uri, width, height } = await imageProcessor
		.encodeJpeg(sourceUri)
		.finally(() => deletePickerCopy(files, sourceUri));
	const id = ids.createId();
	const fileName = `${id}.jpg`;
	await files.createDirectory(getPhotoDirectory(files));
	await files.moveFile(uri, getPhotoUri(files, fileName));
	return { id, fileName, width, height };
}
