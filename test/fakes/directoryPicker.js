const PICKED_DIRECTORY_URI = 'content://picked-directory/';

/**
 * Creates a directory picker whose copies are listed in `savedFiles` as `{ fileName, bytes }`.
 *
 * @param {object} files The fake files service that holds the files to save.
 * @param {{ isAvailable?: boolean }} [options] `isAvailable` is true on Android.
 */
export function createFakeDirectoryPicker(files, { isAvailable = false } = {}) {
	const savedFiles = [];
	let outcome = 'saved';

	return {
		isAvailable,
		pickDirectory: async () => (outcome === 'cancelled' ? null : PICKED_DIRECTORY_URI),
		async copyIntoDirectory(fileUri) {
			if (outcome === 'failed') throw new Error(`Injected failure to copy ${fileUri}`);
			const bytes = outcome === 'empty' ? new Uint8Array() : files.getFileBytes(fileUri);
			savedFiles.push({ fileName: fileUri.split('/').pop(), bytes });
			return bytes.length;
		},

		savedFiles,
		/** @param {'saved' | 'cancelled' | 'failed' | 'empty'} nextOutcome */
		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},
	};
}
