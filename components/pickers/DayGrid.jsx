import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { useToday } from '@/context/TodayContext';
import { useLocale } from '@/hooks/useLocale';
import { mergeClasses } from '@/lib/classNames';
import { formatCalendarDate, formatWeekdayName } from '@/lib/dateFormats';
import { Pressable, View } from 'react-native';
// The package index also bundles its agenda and timeline views and all of lodash.
import Calendar from 'react-native-calendars/src/calendar';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// Six weeks and the weekday names, so that the sheet keeps its height from month to month.
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0, minHeight: 288 };

function WeekdayNames() {
	const locale = useLocale();

	return (
		<View aria-hidden className="flex-row pb-2">
			{WEEKDAY_OFFSETS.map((offset) => (
				<Text
					key={offset}
					variant="caption"
					maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
					className="flex-1 text-center"
				>
					{formatWeekdayName((locale.firstWeekday + offset) % 7, locale, 'short')}
				</Text>
			))}
		</View>
	);
}

function DayCell({ date, marking, onPress }) {
	const locale = useLocale();
	const isToday = useToday() === date.dateString;
	const isChecked = Boolean(marking?.selected);

	return (
		<Pressable
			role="radio"
			aria-label={formatCalendarDate(date.dateString, locale)}
			aria-checked={isChecked}
			onPress={() => onPress(date)}
			className="h-11 w-full items-center justify-center active:opacity-60"
		>
			<View
				className={mergeClasses(
					'h-10 w-10 items-center justify-center rounded-full border',
					isToday ? 'border-tint' : 'border-transparent',
					isChecked && 'border-primary bg-primary',
				)}
			>
				<Text
					maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
					className={isChecked ? 'font-inter-semibold text-primary-foreground' : ''}
				>
					{date.day}
				</Text>
			</View>
		</Pressable>
	);
}

/** The days of `month` (`YYYY-MM`). */
export default function DayGrid({ month, value, onChange }) {
	const { firstWeekday } = useLocale();

	return (
		<Calendar
			key={month}
			current={`${month}-01`}
			firstDay={firstWeekday}
			hideExtraDays
			disableMonthChange
			customHeader={WeekdayNames}
			dayComponent={DayCell}
			markedDates={{ [value]: { selected: true } }}
			onDayPress={({ dateString }) => onChange(dateString)}
			theme={CALENDAR_THEME}
			style={CALENDAR_STYLE}
		/>
	);
}
