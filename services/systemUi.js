import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export function createSystemUiService() {
	return {
		/** Themes what the system draws: the keyboard, system sheets and the window's background. */
		async applyTheme({ appearance, backgroundColor }) {
			Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
			await setBackgroundColorAsync(backgroundColor);
		},
	};
}
