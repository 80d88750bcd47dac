import { getTemporaryDirectory } from '@/lib/storagePaths';

const TEMPORARY_PURPOSES = ['backup', 'restore', 'share'];
// Expo modules leave their output in these cache subdirectories, on both platforms.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Deletes a temporary file or directory. Never rejects: the next launch deletes what is left. */
export async function deleteTemporaryEntry(files, uri) {
	await files.deleteEntry(uri).catch(() => {});
}

/**
 * Deletes every temporary copy of the user's data. Call it only at launch: Android may still be
 * reading a shared file after the share sheet has closed. Never rejects.
 *
 * @param {object} files The files service.
 */
export async function deleteTemporaryFiles(files) {
	const directoryUris = [
		...TEMPORARY_PURPOSES.map((purpose) => getTemporaryDirectory(files, purpose)),
		...LIBRARY_DIRECTORY_NAMES.map((name) => `${files.cacheDirectory}${name}/`),
	];
	await Promise.all(directoryUris.map((uri) => deleteTemporaryEntry(files, uri)));
}
