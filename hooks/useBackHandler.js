import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes over Android's back button. The handler that was enabled last receives the press.
 * @param {boolean} isEnabled
 * @param {() => void} onBackPress
 */
export function useBackHandler(isEnabled, onBackPress) {
	const handleBackPress = useEffectEvent(() => {
		onBackPress();
		return true;
	});

	useEffect(() => {
		if (!isEnabled || Platform.OS !== 'android') return;
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
		return () => subscription.remove();
	}, [isEnabled]);
}
