import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ROW_TOOTH_LABEL_COUNT } from '@/constants/layout';
import { useToday } from '@/context/TodayContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useLocale } from '@/hooks/useLocale';
import { isOverdue } from '@/lib/calendarDates';
import { mergeClasses } from '@/lib/classNames';
import { formatDateAndTime } from '@/lib/dateFormats';
import { formatMoney } from '@/lib/money';
import { joinParts } from '@/lib/text';
import { formatToothList } from '@/lib/toothNotation';
import { View } from 'react-native';

function getBadge(treatment, today) {
	if (isOverdue(treatment, today)) {
		return { label: 'Overdue', tone: 'destructive', dateClassName: 'text-destructive' };
	}
	if (treatment.status === 'cancelled') {
		return { label: 'Cancelled', tone: 'neutral', dateClassName: 'text-muted-foreground' };
	}
	return null;
}

/** `onSelect` takes the id. A pending treatment has a button that passes it to `onComplete`. */
export default function TreatmentRow({ treatment, isSelected, onSelect, onComplete }) {
	const { id, procedureName, status, costCents } = treatment;
	const locale = useLocale();
	const badge = getBadge(treatment, useToday());
	const teethText = formatToothList(
		treatment.toothNumbers,
		useToothNotation(),
		ROW_TOOTH_LABEL_COUNT,
	);
	const isPending = status === 'pending';
	const date = isPending ? treatment.scheduledDate : treatment.historyDate;
	const time = isPending ? treatment.scheduledTime : null;

	const subjectLine = joinParts([teethText, treatment.providerName]);
	const dateLine = joinParts([
		date ? formatDateAndTime(date, time, locale) : 'No date yet',
		status === 'completed' &&
			costCents !== null &&
			formatMoney(costCents, treatment.currencyCode, locale),
	]);

	return (
		<View className="pb-2.5">
			<PressableCard
				label={joinParts([procedureName, badge?.label, subjectLine, dateLine], ', ')}
				isSelected={isSelected}
				onPress={() => onSelect(id)}
				accessory={
					isPending && (
						<IconButton
							icon="check"
							label={`Complete ${procedureName}, ${teethText}`}
							variant="outline"
							onPress={() => onComplete(treatment)}
						/>
					)
				}
			>
				<DateTile date={date} valueClassName={badge?.dateClassName} />
				<View className="flex-1">
					<View className="flex-row flex-wrap items-center gap-x-1.5">
						<Text
							variant="title"
							numberOfLines={2}
							className={mergeClasses('shrink', status === 'cancelled' && 'text-muted-foreground')}
						>
							{procedureName}
						</Text>
						{badge && <Badge label={badge.label} tone={badge.tone} />}
					</View>
					<Text variant="secondary" numberOfLines={2}>
						{subjectLine}
					</Text>
					<Text variant="secondary">{dateLine}</Text>
				</View>
			</PressableCard>
		</View>
	);
}
