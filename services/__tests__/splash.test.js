import { createSplashService } from '@/services/splash';
import * as SplashScreen from 'expo-splash-screen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

describe('hide', () => {
	it('hides the native splash screen', () => {
		createSplashService().hide();

		expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
	});
});
