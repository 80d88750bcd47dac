import CalendarPicker from '@/components/pickers/CalendarPicker';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/TodayContext';
import { useLocale } from '@/hooks/useLocale';
import { getDatePrecision, toDatePrecision } from '@/lib/calendarDates';
import { formatCalendarDate } from '@/lib/dateFormats';
import { useState } from 'react';
import { View } from 'react-native';

const PRECISION_LABELS = { day: 'Exact day', month: 'Month', year: 'Year' };

/**
 * Asks for a date, starting from `initialDate` or today. `isApproximateAllowed` also offers a month
 * or a year alone. A date that `schema` rejects shows its error and is not confirmed.
 */
export default function DateSheet({
	title,
	subtitle,
	initialDate,
	isApproximateAllowed = false,
	schema,
	confirmLabel = 'Done',
	isBusy,
	failureMessage,
	onConfirm,
	onClear,
	onClose,
}) {
	const locale = useLocale();
	const today = useToday();
	// The chosen date keeps its detail, so that trying a coarser precision can be undone.
	const [chosenDate, setChosenDate] = useState(initialDate ?? today);
	const [precision, setPrecision] = useState(getDatePrecision(chosenDate));
	const date = toDatePrecision(chosenDate, precision);
	const validationMessage = schema?.safeParse(date).error?.issues[0].message;
	const errorMessage = validationMessage ?? failureMessage;

	const footer = (
		<>
			{errorMessage && <Notice tone="destructive" message={errorMessage} />}
			<View className="flex-row flex-wrap items-center justify-end gap-3">
				<View className="grow">
					<Text variant="title">{formatCalendarDate(date, locale)}</Text>
					{date === today && <Text variant="secondary">Today</Text>}
				</View>
				{onClear && <Button label="Clear" variant="plain" className="px-2" onPress={onClear} />}
				<Button
					label={confirmLabel}
					isBusy={isBusy}
					className="min-w-28 shrink"
					disabled={Boolean(validationMessage)}
					onPress={() => onConfirm(date)}
				/>
			</View>
		</>
	);

	return (
		<Sheet title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
			{isApproximateAllowed && (
				<SegmentedControl
					label="How exactly do you know the date?"
					options={PRECISION_LABELS}
					value={precision}
					onChange={setPrecision}
				/>
			)}
			<CalendarPicker key={precision} value={date} precision={precision} onChange={setChosenDate} />
		</Sheet>
	);
}
