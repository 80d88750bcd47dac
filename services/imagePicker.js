import * as ImagePicker from 'expo-image-picker';

// The image processor compresses each photo, so the picker must not compress it first.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const DENIED_RESULT = { status: 'denied', uris: [] };

function toPickResult({ canceled, assets }) {
	if (canceled) return { status: 'cancelled', uris: [] };
	return { status: 'picked', uris: assets.map((asset) => asset.uri) };
}

/**
 * A returned `file:` URI is a temporary copy with its EXIF data, which the caller deletes. For a file
 * of unknown type, Android returns the `content:` URI of the user's original.
 */
export function createImagePickerService() {
	return {
		async takePhoto() {
			const permission = await ImagePicker.requestCameraPermissionsAsync();
			if (!permission.granted) return DENIED_RESULT;

			try {
				return toPickResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
			} catch (error) {
				// On Android 9 and earlier, launchCameraAsync also requests the storage permission.
				if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return DENIED_RESULT;
				throw error;
			}
		},

		/** Opens the system's photo picker, which needs no permission. */
		async pickPhotos(maxCount) {
			// selectionLimit 0 means unlimited.
			if (!(maxCount >= 1)) {
				throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
			}

			const result = await ImagePicker.launchImageLibraryAsync({
				...IMAGE_OPTIONS,
				allowsMultipleSelection: true,
				orderedSelection: true,
				selectionLimit: maxCount,
			});
			return toPickResult(result);
		},
	};
}
