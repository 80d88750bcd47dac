import Drawing from '@/components/chart/Drawing';
import { useTheme } from '@/context/ThemeContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { buildChartDrawing } from '@/lib/chartDrawings';
import { CHART_VIEW_BOX, findNearestTooth, getToothLayout } from '@/lib/chartGeometry';
import { mergeClasses } from '@/lib/classNames';
import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

// In view box units. At this size no two tooth buttons overlap.
const TOOTH_BUTTON_SIZE = 20;
const HIGHLIGHT_SIZE = 58;

function getSquareStyle(toothNumber, size, scale) {
	const { center } = getToothLayout(toothNumber);
	return {
		left: (center.x - CHART_VIEW_BOX.x - size / 2) * scale,
		top: (center.y - CHART_VIEW_BOX.y - size / 2) * scale,
		width: size * scale,
		height: size * scale,
	};
}

/**
 * The pressable chart. A press anywhere selects the nearest tooth; above the drawing, one small
 * button per tooth serves screen readers, with the props from `getToothProps(tooth)`.
 * `children` sit in the centre.
 */
export default function ArchChart({
	chartTeeth,
	scale,
	selectedToothNumber,
	getToothProps,
	onToothPress,
	onToothLongPress,
	children,
}) {
	const { colors } = useTheme();
	const notation = useToothNotation();
	const [pressedToothNumber, setPressedToothNumber] = useState(null);
	const nearestToothRef = useRef(null);
	const drawing = buildChartDrawing({ chartTeeth, colors, notation, scale });
	const highlightedToothNumber = pressedToothNumber ?? selectedToothNumber;

	function handlePressIn({ nativeEvent: { locationX, locationY } }) {
		const toothNumber = findNearestTooth({
			x: locationX / scale + CHART_VIEW_BOX.x,
			y: locationY / scale + CHART_VIEW_BOX.y,
		});
		nearestToothRef.current = chartTeeth.find((tooth) => tooth.number === toothNumber);
		setPressedToothNumber(toothNumber);
	}

	function callWithNearestTooth(handler) {
		if (nearestToothRef.current) handler(nearestToothRef.current);
	}

	return (
		<View className="self-center">
			<Pressable
				testID="chart-surface"
				accessible={false}
				tabIndex={-1}
				onPressIn={handlePressIn}
				onPressOut={() => setPressedToothNumber(null)}
				onPress={() => callWithNearestTooth(onToothPress)}
				onLongPress={onToothLongPress && (() => callWithNearestTooth(onToothLongPress))}
			>
				<Drawing drawing={drawing} height={CHART_VIEW_BOX.height * scale} />
			</Pressable>
			{Boolean(highlightedToothNumber) && (
				<View
					className={mergeClasses(
						'pointer-events-none absolute rounded-full border-2 border-tint',
						pressedToothNumber && 'bg-tint/20',
					)}
					style={getSquareStyle(highlightedToothNumber, HIGHLIGHT_SIZE, scale)}
				/>
			)}
			<View className="pointer-events-none absolute inset-0 items-center justify-center">
				<View className="items-center" style={{ maxWidth: 170 * scale }}>
					{children}
				</View>
			</View>
			{chartTeeth.map((tooth) => (
				<Pressable
					key={tooth.number}
					className="absolute"
					style={getSquareStyle(tooth.number, TOOTH_BUTTON_SIZE, scale)}
					onPressIn={() => setPressedToothNumber(tooth.number)}
					onPressOut={() => setPressedToothNumber(null)}
					onPress={() => onToothPress(tooth)}
					onLongPress={onToothLongPress && (() => onToothLongPress(tooth))}
					{...getToothProps(tooth)}
				/>
			))}
		</View>
	);
}
