import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS hands over a copy in its inbox directory, which the cleanup at launch does not reach.
async function moveIntoCache(uri) {
	const directory = new Directory(Paths.cache, 'DocumentPicker');
	directory.create({ idempotent: true });
	const destination = new File(directory, 'picked');
	await new File(uri).move(destination, { overwrite: true });
	return destination.uri;
}

/** Creates the service that lets the user pick one file. */
export function createDocumentPickerService() {
	return {
		/**
		 * Resolves to `{ uri, sizeBytes, mimeType }`, or to null on cancel. On Android `uri` is a
		 * `content://` URI of the user's original file, and the provider may omit the other two.
		 */
		async pickFile() {
			const result = await getDocumentAsync({
				// The picker filters by MIME type only, and a backup has no registered type.
				type: '*/*',
				// Both platforms would make this copy on the main thread.
				copyToCacheDirectory: false,
			});
			if (result.canceled) return null;

			const [{ uri, size, mimeType }] = result.assets;
			return {
				uri: Platform.OS === 'ios' ? await moveIntoCache(uri) : uri,
				sizeBytes: size ?? null,
				mimeType: mimeType ?? null,
			};
		},
	};
}
