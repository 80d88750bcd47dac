/**
 * Returns the directory of the photo files. The database stores only their names, because the iOS
 * document directory moves between app updates.
 *
 * @param {{ documentDirectory: string }} files The files service.
 * @returns {string} A directory URI that ends in a slash.
 */
export function getPhotoDirectory(files) {
	return `${files.documentDirectory}photos/`;
}

/**
 * Returns the URI of a stored photo.
 *
 * @param {{ documentDirectory: string }} files The files service.
 * @param {string} fileName The photo record's `fileName`.
 * @returns {string}
 */
export function getPhotoUri(files, fileName) {
	return `${getPhotoDirectory(files)}${fileName}`;
}

/**
 * Returns a cache directory that the app deletes at the next launch.
 *
 * @param {{ cacheDirectory: string }} files The files service.
 * @param {'backup' | 'restore' | 'share'} purpose
 * @returns {string} A directory URI that ends in a slash.
 */
export function getTemporaryDirectory(files, purpose) {
	return `${files.cacheDirectory}${purpose}/`;
}
