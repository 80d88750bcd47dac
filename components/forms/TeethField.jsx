import Drawing from '@/components/chart/Drawing';
import FieldFrame from '@/components/forms/FieldFrame';
import TeethSheet from '@/components/pickers/TeethSheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/ThemeContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useChartTeeth } from '@/hooks/useTeeth';
import { buildThumbnailDrawing } from '@/lib/chartDrawings';
import { formatToothList, formatToothTitle } from '@/lib/toothNotation';
import { buildPickerTeeth } from '@/lib/toothStatus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

function formatSelection(toothNumbers, notation, emptyText) {
	if (toothNumbers.length === 0) return emptyText;
	if (toothNumbers.length === 1) return formatToothTitle(toothNumbers[0], notation);
	return formatToothList(toothNumbers, notation);
}

export default function TeethField({ label, emptyText }) {
	const { colors } = useTheme();
	const notation = useToothNotation();
	const { value: toothNumbers, onChange } = useController({ name: 'toothNumbers' }).field;
	const pickerTeeth = buildPickerTeeth(toothNumbers, useChartTeeth().data);
	const [isOpen, setIsOpen] = useState(false);
	const selectionText = formatSelection(toothNumbers, notation, emptyText);

	return (
		<FieldFrame name="toothNumbers" label={label}>
			<Pressable
				role="button"
				aria-label={`${label}, ${selectionText}`}
				onPress={() => setIsOpen(true)}
				className="flex-row items-center gap-2 rounded-lg border border-border bg-card py-1.5 pl-2 pr-3.5 active:opacity-60"
			>
				<Drawing drawing={buildThumbnailDrawing(pickerTeeth, colors)} height={86} />
				<View className="flex-1">
					<Text className="font-inter-medium">{selectionText}</Text>
					<Text variant="secondary">
						{toothNumbers.length === 0 ? 'Tap to choose teeth' : 'Tap to change'}
					</Text>
				</View>
				<Icon name="chevron-right" size={18} color="mutedForeground" />
			</Pressable>
			{isOpen && (
				<TeethSheet
					title={label}
					pickerTeeth={pickerTeeth}
					toothNumbers={toothNumbers}
					onChange={onChange}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</FieldFrame>
	);
}
