import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { formatMonthName } from '@/lib/dateFormats';
import { View } from 'react-native';

/** Shows the month and day, or what an approximate `date` has, or an icon for no date. */
export function DateTile({ date, valueClassName }) {
	const locale = useLocale();
	const [year, month, day] = date ? date.split('-').map(Number) : [];

	return (
		<View
			aria-hidden
			className="h-[52px] w-12 items-center justify-center rounded-md bg-background"
		>
			{!date && <Icon name="calendar" size={18} color="mutedForeground" />}
			{month && (
				<Text
					variant="caption"
					maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
					className="font-inter-semibold text-[11px] uppercase leading-4"
				>
					{formatMonthName(month - 1, locale, 'short')}
				</Text>
			)}
			{date && (
				<Text
					variant={day ? 'header' : 'section'}
					maxFontSizeMultiplier={day ? COMPACT_TEXT_MAX_SCALE : 1}
					className={valueClassName}
				>
					{day ?? year}
				</Text>
			)}
		</View>
	);
}
