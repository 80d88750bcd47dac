import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { mergeClasses } from '@/lib/classNames';
import { formatCalendarDate } from '@/lib/dateFormats';
import { formatCount, joinParts } from '@/lib/text';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

const RAIL_WIDTH = 44;
// A percentage would be resolved once and not follow a recycled row. The Svg clips the excess.
const RAIL_MAX_HEIGHT = 2000;
const DOT_X = 23;
const DOT_Y = 22;

function TimelineRail({ isFirst, isLast, isCancelled }) {
	const { colors } = useTheme();

	return (
		<View aria-hidden className="pointer-events-none absolute bottom-0 left-0 top-0">
			<Svg width={RAIL_WIDTH} height="100%">
				<Line
					x1={DOT_X}
					x2={DOT_X}
					y1={isFirst ? DOT_Y : 0}
					y2={isLast ? DOT_Y : RAIL_MAX_HEIGHT}
					stroke={colors.mutedForeground}
					strokeOpacity={0.3}
					strokeWidth={2}
				/>
				<Circle
					cx={DOT_X}
					cy={DOT_Y}
					r={5}
					fill={isCancelled ? colors.card : colors.tint}
					stroke={isCancelled ? colors.mutedForeground : colors.tint}
					strokeWidth={2}
				/>
			</Svg>
		</View>
	);
}

/** One entry of a timeline. Adjacent rows, from `isFirst` to `isLast`, form one card. */
export default function TimelineRow({ treatment, isFirst, isLast, isSelected, onSelect }) {
	const { id, procedureName, photoCount } = treatment;
	const isCancelled = treatment.status === 'cancelled';
	const dateText = formatCalendarDate(treatment.historyDate, useLocale());
	const details = joinParts([
		treatment.providerName ?? 'No provider',
		photoCount > 0 && formatCount(photoCount, 'photo'),
	]);
	const labelParts = [procedureName, isCancelled && 'Cancelled', dateText, details];

	return (
		<View
			className={mergeClasses(
				'overflow-hidden bg-card',
				isFirst && 'rounded-t-lg pt-1',
				// Rows overlap by a point, or a fractional row height would leave a hairline gap.
				isLast ? 'mb-2.5 rounded-b-lg pb-1' : '-mb-px pb-px',
			)}
		>
			<Pressable
				role="button"
				aria-label={joinParts([...labelParts, isSelected && 'selected'], ', ')}
				onPress={() => onSelect(id)}
				className={mergeClasses(
					'flex-row items-center gap-2 py-3 pl-11 pr-3.5 active:opacity-60',
					isSelected && 'bg-tint/[0.12]',
				)}
			>
				<TimelineRail isFirst={isFirst} isLast={isLast} isCancelled={isCancelled} />
				<View className="flex-1">
					<View className="flex-row flex-wrap items-center gap-x-1.5">
						<Text variant="secondary">{dateText}</Text>
						{isCancelled && <Badge label="Cancelled" />}
					</View>
					<Text
						variant="title"
						numberOfLines={2}
						className={isCancelled ? 'text-muted-foreground' : ''}
					>
						{procedureName}
					</Text>
					<Text variant="secondary" numberOfLines={2}>
						{details}
					</Text>
				</View>
				<Icon name="chevron-right" size={18} color="mutedForeground" />
			</Pressable>
		</View>
	);
}
