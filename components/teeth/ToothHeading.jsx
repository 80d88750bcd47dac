import Drawing from '@/components/chart/Drawing';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { TOOTH_MARK_LABELS } from '@/constants/chart';
import { TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { useTheme } from '@/context/ThemeContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { buildToothDrawing } from '@/lib/chartDrawings';
import { joinParts } from '@/lib/text';
import { formatToothNumber, formatToothTitle } from '@/lib/toothNotation';
import { View } from 'react-native';

/** The tooth's picture, its name and number in every notation, and its state in words. */
export default function ToothHeading({ tooth }) {
	const { number, status, marks, pendingCount, completedCount } = tooth;
	const { colors } = useTheme();
	const notation = useToothNotation();
	const numbersText = joinParts(
		Object.entries(TOOTH_NOTATION_LABELS).map(
			([key, label]) => `${label}\u00A0${formatToothNumber(number, key)}`,
		),
	);
	// The pending count already says what the "pending_work" mark does.
	const restorationMarks = marks.filter((mark) => mark !== 'pending_work');

	return (
		<View className="flex-row items-center gap-4">
			<View className="h-[84px] w-[84px] items-center justify-center self-start rounded-full bg-gum">
				<Drawing drawing={buildToothDrawing(tooth, colors)} height={60} />
			</View>
			<View className="flex-1 gap-1">
				<Text role="heading" variant="display" className="leading-[26px]">
					{formatToothTitle(number, notation)}
				</Text>
				<Text variant="caption">{numbersText}</Text>
				<View className="mt-1 flex-row flex-wrap gap-1.5">
					{status === 'healthy' && <Badge label="Healthy" tone="success" />}
					{pendingCount > 0 && <Badge label={`${pendingCount} pending`} tone="warning" />}
					{completedCount > 0 && <Badge label={`${completedCount} completed`} tone="tint" />}
					{restorationMarks.map((mark) => (
						<Badge key={mark} label={TOOTH_MARK_LABELS[mark]} />
					))}
				</View>
			</View>
		</View>
	);
}
