import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { ActivityIndicator, Pressable } from 'react-native';

export default function SaveButton({ isBusy, onPress }) {
	const { colors } = useTheme();

	return (
		<Pressable
			role="button"
			aria-label="Save"
			aria-busy={isBusy}
			disabled={isBusy}
			onPress={onPress}
			className="h-11 min-w-16 items-center justify-center px-2 active:opacity-50"
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors.tint} />
			) : (
				<Text variant="header" maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE} className="text-tint">
					Save
				</Text>
			)}
		</Pressable>
	);
}
