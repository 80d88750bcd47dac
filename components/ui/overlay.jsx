import { useOverlayRegistration } from '@/context/OverlayContext';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

/** The full-window layer of a dialog, sheet or viewer. */
export function Overlay({ children }) {
	const registerOverlay = useEffectEvent(useOverlayRegistration());

	useEffect(() => registerOverlay(), []);

	return (
		<Animated.View
			entering={FadeIn.duration(150)}
			exiting={FadeOut.duration(150)}
			style={StyleSheet.absoluteFill}
		>
			{children}
		</Animated.View>
	);
}
