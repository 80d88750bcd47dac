import ArchChart from '@/components/chart/ArchChart';
import ChartSummary from '@/components/chart/ChartSummary';
import { useServices } from '@/context/ServicesContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useMissingToggle } from '@/hooks/useMissingToggle';
import { getChartScale } from '@/lib/chartGeometry';
import { formatToothTitle } from '@/lib/toothNotation';
import { describeToothState } from '@/lib/toothStatus';
import { useState } from 'react';
import { View } from 'react-native';

/** The user's own chart, scaled to the space that it is given. */
export default function MouthChart({ chartTeeth, counts, selectedToothNumber, onToothSelect }) {
	const { haptics } = useServices();
	const notation = useToothNotation();
	const toggleMissing = useMissingToggle();
	const [scale, setScale] = useState(null);

	function handleLayout({ nativeEvent: { layout } }) {
		// A hidden screen measures 0; keeping the scale avoids drawing the chart again on return.
		if (layout.width > 0 && layout.height > 0) setScale(getChartScale(layout));
	}

	function handleLongPress(tooth) {
		haptics.playLongPress();
		toggleMissing(tooth);
	}

	function getToothProps(tooth) {
		const actionLabel = tooth.isMissing ? 'Mark as present' : 'Mark as missing';
		return {
			role: 'button',
			'aria-label': `${formatToothTitle(tooth.number, notation)}, ${describeToothState(tooth)}`,
			accessibilityActions: [{ name: 'toggleMissing', label: actionLabel }],
			onAccessibilityAction: () => toggleMissing(tooth),
		};
	}

	return (
		<View testID="chart-area" className="min-h-[340px] flex-1" onLayout={handleLayout}>
			{scale !== null && (
				<View className="absolute inset-0 justify-center">
					<ArchChart
						chartTeeth={chartTeeth}
						scale={scale}
						selectedToothNumber={selectedToothNumber}
						getToothProps={getToothProps}
						onToothPress={(tooth) => onToothSelect(tooth.number)}
						onToothLongPress={handleLongPress}
					>
						<ChartSummary counts={counts} />
					</ArchChart>
				</View>
			)}
		</View>
	);
}
