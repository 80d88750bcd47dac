import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled) {
	return isEnabled
		? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
		: ScreenCapture.disableAppSwitcherProtectionAsync();
}

// Android has no blur. Its secure window flag blanks the app switcher and blocks screenshots too.
function setSecureWindow(isEnabled) {
	return isEnabled
		? ScreenCapture.preventScreenCaptureAsync()
		: ScreenCapture.allowScreenCaptureAsync();
}

export function createPrivacyScreenService() {
	return { setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindow };
}
