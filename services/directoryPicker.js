import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

const CANCELLED_ERROR_CODE = 'ERR_PICKER_CANCELLED';

/** Creates the service that saves a file into a directory of the user's choice. */
export function createDirectoryPickerService() {
	return {
		// The iOS share sheet already offers Save to Files.
		isAvailable: Platform.OS === 'android',

		/** Resolves to the directory's URI, or to null on cancel. */
		async pickDirectory() {
			try {
				return (await Directory.pickDirectoryAsync()).uri;
			} catch (error) {
				if (error.code === CANCELLED_ERROR_CODE) return null;
				throw error;
			}
		},

		/** Resolves to the size in bytes of the copy, or to null when no copy appeared. */
		async copyIntoDirectory(fileUri, directoryUri) {
			const directory = new Directory(directoryUri);
			// A document provider's URI need not contain the file name, so the copy is the new entry.
			const previousUris = new Set(directory.list().map((entry) => entry.uri));
			const source = new File(fileUri);
			await source.copy(directory);
			const newSizes = directory
				.list()
				.filter((entry) => !previousUris.has(entry.uri))
				.map((entry) => entry.size);
			// A sync app may have added another file meanwhile.
			return newSizes.includes(source.size) ? source.size : (newSizes[0] ?? null);
		},
	};
}
