import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function createHapticsService() {
	return {
		/** Never rejects. */
		async playLongPress() {
			try {
				if (Platform.OS === 'android') {
					// impactAsync would need the VIBRATE permission, which app.json blocks.
					await Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press);
				} else {
					await Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
				}
			} catch {
				// The gesture must still work on a device that cannot play the feedback.
			}
		},
	};
}
