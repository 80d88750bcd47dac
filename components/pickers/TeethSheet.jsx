import ArchChart from '@/components/chart/ArchChart';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { LOWER_TOOTH_NUMBERS, TOOTH_NUMBERS, UPPER_TOOTH_NUMBERS } from '@/constants/teeth';
import { useToothNotation } from '@/context/ToothNotationContext';
import { getChartScale } from '@/lib/chartGeometry';
import { formatToothTitle } from '@/lib/toothNotation';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The sheet's header, shortcuts, button and margins.
const SHEET_CONTROLS_HEIGHT = 210;
const MIN_CHART_HEIGHT = 340;

/** Selects teeth on the chart. `pickerTeeth` is from buildPickerTeeth; changes apply at once. */
export default function TeethSheet({ title, pickerTeeth, toothNumbers, onChange, onClose }) {
	const notation = useToothNotation();
	const { width, height } = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const freeHeight = height - insets.top - insets.bottom - SHEET_CONTROLS_HEIGHT;
	const scale = Math.min(
		1,
		getChartScale({ width, height: Math.max(MIN_CHART_HEIGHT, freeHeight) }),
	);

	// Selects `targetNumbers`, or deselects them when all of them are selected already.
	function toggleTeeth(targetNumbers) {
		const isSelecting = targetNumbers.some((number) => !toothNumbers.includes(number));
		onChange(
			TOOTH_NUMBERS.filter((number) =>
				targetNumbers.includes(number) ? isSelecting : toothNumbers.includes(number),
			),
		);
	}

	return (
		<Sheet title={title} footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
			<View className="-mx-5 flex-row flex-wrap justify-center gap-x-2">
				<Chip label="Upper arch" onPress={() => toggleTeeth(UPPER_TOOTH_NUMBERS)} />
				<Chip label="Lower arch" onPress={() => toggleTeeth(LOWER_TOOTH_NUMBERS)} />
				<Chip label="Clear" onPress={() => onChange([])} />
			</View>
			<View className="-mx-5">
				<ArchChart
					chartTeeth={pickerTeeth}
					scale={scale}
					getToothProps={({ number }) => ({
						role: 'checkbox',
						'aria-label': formatToothTitle(number, notation),
						'aria-checked': toothNumbers.includes(number),
					})}
					onToothPress={({ number }) => toggleTeeth([number])}
				>
					<Text
						variant="label"
						maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
						className="text-center"
					>
						{toothNumbers.length === 0 ? 'Tap to select' : `${toothNumbers.length} selected`}
					</Text>
				</ArchChart>
			</View>
		</Sheet>
	);
}
