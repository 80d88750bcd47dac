import { Linking, Platform } from 'react-native';

// The "(0)" in "+44 (0)20" is dialled only without the country code.
const OPTIONAL_TRUNK_PREFIX = /^(\s*\+\d+\s*)\(0\)/;
// A comma makes the dialler pause before it sends the extension.
const EXTENSION_LABEL = /(\d)[\s,]*(?:extension|ext|x)[\s.:]*(?=\d)/i;
const VISUAL_SEPARATORS = /[\s()./-]/g;

function createPhoneUrl(phone) {
	const dialString = phone
		.replace(OPTIONAL_TRUNK_PREFIX, '$1')
		.replace(EXTENSION_LABEL, '$1,')
		.replace(VISUAL_SEPARATORS, '');

	return `tel:${encodeURI(dialString).replace(/[#?]/g, encodeURIComponent)}`;
}

// iOS also rejects openURL when the user cancels its "Call" confirmation, which is not a failure.
async function openPhoneUrlOnIos(url) {
	if (!(await Linking.canOpenURL(url))) throw new Error(`No application can open url ${url}`);
	await Linking.openURL(url).catch(() => {});
}

export function createLinksService() {
	return {
		/** Opens the dialler for `phone` as the user typed it. Rejects if the device cannot call. */
		async callPhoneNumber(phone) {
			const url = createPhoneUrl(phone);
			await (Platform.OS === 'ios' ? openPhoneUrlOnIos(url) : Linking.openURL(url));
		},

		openSystemSettings: () => Linking.openSettings(),
	};
}
