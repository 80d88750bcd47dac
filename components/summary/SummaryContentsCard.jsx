import Drawing from '@/components/chart/Drawing';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useChartTeeth } from '@/hooks/useTeeth';
import { buildChartDrawing } from '@/lib/chartDrawings';
import { PRINT_COLORS } from '@/lib/summary/styles';
import { View } from 'react-native';

const THUMBNAIL_HEIGHT = 124;
const SECTION_TITLES = [
	'Your chart',
	'Missing teeth',
	'Pending work',
	'History by tooth',
	'Open referrals',
	'Providers',
];

/** Lists the sections of the summary, beside the chart as it will print. */
export default function SummaryContentsCard() {
	const { data: chartTeeth } = useChartTeeth();

	return (
		<Card className="flex-row items-center gap-4">
			<View
				className="h-36 w-[102px] items-center justify-center rounded-md border border-border"
				style={{ backgroundColor: PRINT_COLORS.background }}
			>
				{chartTeeth && (
					<Drawing
						drawing={buildChartDrawing({ chartTeeth, colors: PRINT_COLORS })}
						height={THUMBNAIL_HEIGHT}
					/>
				)}
			</View>
			<View className="flex-1 gap-1">
				{SECTION_TITLES.map((title) => (
					<View key={title} className="flex-row items-center gap-2">
						<Icon name="check" size={16} />
						<Text className="flex-1 text-sm">{title}</Text>
					</View>
				))}
			</View>
		</Card>
	);
}
