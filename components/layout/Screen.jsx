import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A header above content, inside the safe area. `onBack` adds a back button; `leading` and
 * `trailing` are other header controls.
 */
export default function Screen({ title, onBack, leading, trailing, children }) {
	const insets = useSafeAreaInsets();
	// The tab bar already covers the bottom inset.
	const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

	return (
		<View
			className="flex-1"
			style={{ paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }}
		>
			<View className="min-h-[52px] w-full max-w-readable flex-row items-center self-center px-2">
				<View className="min-w-11 flex-1 flex-row">
					{onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
					{leading}
				</View>
				<Text
					role="heading"
					variant="header"
					numberOfLines={1}
					maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
					className="shrink"
				>
					{title}
				</Text>
				<View className="min-w-11 flex-1 flex-row justify-end">{trailing}</View>
			</View>
			<View className="flex-1">{children}</View>
		</View>
	);
}
