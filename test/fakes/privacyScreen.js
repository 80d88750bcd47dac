export function createFakePrivacyScreen() {
	const privacyScreen = {
		isEnabled: false,
		async setEnabled(isEnabled) {
			privacyScreen.isEnabled = isEnabled;
		},
	};
	return privacyScreen;
}
