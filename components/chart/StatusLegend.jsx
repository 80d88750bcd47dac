import Drawing from '@/components/chart/Drawing';
import { Text } from '@/components/ui/text';
import { TOOTH_MARK_LABELS, TOOTH_STATUS_LABELS } from '@/constants/chart';
import { useTheme } from '@/context/ThemeContext';
import { buildLegendDrawing } from '@/lib/chartDrawings';
import { listMarksInUse } from '@/lib/toothStatus';
import { View } from 'react-native';

const ENTRY_LABELS = {
	...TOOTH_STATUS_LABELS,
	...TOOTH_MARK_LABELS,
	pending_work: 'Missing, with work pending',
};

/** Explains the four statuses, and the marks that the chart shows. */
export default function StatusLegend({ chartTeeth }) {
	const { colors } = useTheme();
	const entries = [...Object.keys(TOOTH_STATUS_LABELS), ...listMarksInUse(chartTeeth)];

	return (
		<View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1.5 px-2 pb-2.5 pt-1">
			{entries.map((entry) => (
				<View key={entry} className="flex-row items-center gap-1">
					<Drawing drawing={buildLegendDrawing(entry, colors)} height={16} />
					<Text variant="caption">{ENTRY_LABELS[entry]}</Text>
				</View>
			))}
		</View>
	);
}
