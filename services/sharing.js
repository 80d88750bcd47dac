import { shareAsync } from 'expo-sharing';

export function createSharingService() {
	return {
		/** Resolves when the share sheet closes. Neither platform reports whether the user cancelled. */
		shareFile: (uri, { mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
	};
}
