import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ADD_BUTTON_CLEARANCE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { mergeClasses } from '@/lib/classNames';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FRAME_STYLE = {
	position: 'absolute',
	left: 16,
	right: 16,
	alignItems: 'center',
	pointerEvents: 'none',
};

export function Toast({ message, isError }) {
	const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + ADD_BUTTON_CLEARANCE - 8;

	return (
		<Animated.View entering={FadeInDown} exiting={FadeOut} style={[FRAME_STYLE, { bottom }]}>
			<View
				testID="toast"
				className={mergeClasses(
					'max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-3',
					isError ? 'bg-danger' : 'bg-foreground',
				)}
			>
				<Icon
					name={isError ? 'alert-circle' : 'check'}
					size={18}
					color={isError ? 'primaryForeground' : 'background'}
				/>
				<Text
					className={mergeClasses(
						'shrink font-inter-medium text-sm',
						isError ? 'text-primary-foreground' : 'text-background',
					)}
				>
					{message}
				</Text>
			</View>
		</Animated.View>
	);
}
