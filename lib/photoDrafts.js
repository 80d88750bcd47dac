function hasPhoto(photos, { id }) {
	return photos.some((photo) => photo.id === id);
}

/**
 * Applies a draft's additions and deletions to photos that changed elsewhere, such as in another
 * form or by a restore, so that saving the draft deletes no photo that it never showed.
 * @param {object[]} draftPhotos
 * @param {object[]} previousPhotos The stored photos that the draft started from.
 * @param {object[]} storedPhotos The stored photos now.
 * @returns {object[]}
 */
export function mergePhotoDraft(draftPhotos, previousPhotos, storedPhotos) {
	const isDeleted = (photo) => hasPhoto(previousPhotos, photo) && !hasPhoto(draftPhotos, photo);
	const isAdded = (photo) => !hasPhoto(previousPhotos, photo) && !hasPhoto(storedPhotos, photo);
	return [...storedPhotos.filter((photo) => !isDeleted(photo)), ...draftPhotos.filter(isAdded)];
}
