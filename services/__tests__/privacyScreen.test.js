import { describeOnPlatform } from '@/services/__tests__/platformTests';
import { createPrivacyScreenService } from '@/services/privacyScreen';
import * as ScreenCapture from 'expo-screen-capture';

jest.mock('expo-screen-capture', () => ({
	allowScreenCaptureAsync: jest.fn(),
	disableAppSwitcherProtectionAsync: jest.fn(),
	enableAppSwitcherProtectionAsync: jest.fn(),
	preventScreenCaptureAsync: jest.fn(),
}));

const privacyScreen = createPrivacyScreenService();

beforeEach(() => jest.clearAllMocks());

describeOnPlatform('ios', 'setEnabled', () => {
	it('blurs the app switcher at full intensity', async () => {
		await privacyScreen.setEnabled(true);

		expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
	});

	it('removes the blur', async () => {
		await privacyScreen.setEnabled(false);

		expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
	});
});

describeOnPlatform('android', 'setEnabled', () => {
	it('secures the window without the blur call, which throws there', async () => {
		await privacyScreen.setEnabled(true);

		expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
		expect(ScreenCapture.enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
	});

	it('allows screen capture again', async () => {
		await privacyScreen.setEnabled(false);

		expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
	});
});
