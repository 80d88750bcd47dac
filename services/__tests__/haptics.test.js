import { describeOnPlatform } from '@/services/__tests__/platformTests';
import { createHapticsService } from '@/services/haptics';
import * as Haptics from 'expo-haptics';

jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	impactAsync: jest.fn(),
	performAndroidHapticsAsync: jest.fn(),
}));

const haptics = createHapticsService();

beforeEach(() => {
	Haptics.impactAsync.mockReset();
	Haptics.performAndroidHapticsAsync.mockReset();
});

describe('playLongPress', () => {
	it('resolves when the device cannot play feedback', async () => {
		Haptics.impactAsync.mockRejectedValue(new Error('Unavailable'));
		Haptics.performAndroidHapticsAsync.mockRejectedValue(new Error('Unavailable'));

		await expect(haptics.playLongPress()).resolves.toBeUndefined();
	});
});

describeOnPlatform('ios', 'playLongPress', () => {
	it('plays a medium impact', async () => {
		await haptics.playLongPress();

		expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
	});
});

describeOnPlatform('android', 'playLongPress', () => {
	it('uses only the system feedback that needs no permission', async () => {
		await haptics.playLongPress();

		expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('long-press');
		expect(Haptics.impactAsync).not.toHaveBeenCalled();
	});
});
