import * as SplashScreen from 'expo-splash-screen';

export function createSplashService() {
	return { hide: () => SplashScreen.hide() };
}
