import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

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
				// Android would make this copy on the main thread.
				copyToCacheDirectory: Platform.OS === 'ios',
			});
			if (result.canceled) return null;

			const [{ uri, size, mimeType }] = result.assets;
			return { uri, sizeBytes: size ?? null, mimeType: mimeType ?? null };
		},
	};
}
