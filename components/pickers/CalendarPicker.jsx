import DayGrid from '@/components/pickers/DayGrid';
import OptionGrid from '@/components/pickers/OptionGrid';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useToday } from '@/context/TodayContext';
import { useLocale } from '@/hooks/useLocale';
import { addCalendarMonths, getPeriodStart, padTwoDigits } from '@/lib/calendarDates';
import { formatMonthName } from '@/lib/dateFormats';
import { useState } from 'react';
import { View } from 'react-native';

const PAGE_YEAR_COUNT = 20;
// The page of years around today ends this far ahead; most dates in a dental record are past.
const FUTURE_YEAR_COUNT = 3;

const PAGE_STEPS = {
	day: { monthCount: 1, name: 'month' },
	month: { monthCount: 12, name: 'year' },
	year: { monthCount: 12 * PAGE_YEAR_COUNT, name: 'years' },
};

function listPageYears(visibleYear, currentYear) {
	const anchorYear = currentYear + FUTURE_YEAR_COUNT + 1;
	const pageIndex = Math.floor((visibleYear - anchorYear) / PAGE_YEAR_COUNT);
	const firstYear = anchorYear + pageIndex * PAGE_YEAR_COUNT;
	return Array.from({ length: PAGE_YEAR_COUNT }, (_, index) => String(firstYear + index));
}

/**
 * Picks a day, a month or a year, as `precision` says. The title opens the years, and a chosen
 * year opens its months, so that any date is a few taps away.
 */
export default function CalendarPicker({ value, precision, onChange }) {
	const locale = useLocale();
	const today = useToday();
	const [level, setLevel] = useState(precision);
	const [visibleMonth, setVisibleMonth] = useState(getPeriodStart(value).slice(0, 7));
	const [year, month] = visibleMonth.split('-');
	const pageYears = listPageYears(Number(year), Number(today.slice(0, 4)));
	const step = PAGE_STEPS[level];

	const titles = {
		day: `${formatMonthName(month - 1, locale, 'long')} ${year}`,
		month: year,
		year: `${pageYears[0]} – ${pageYears.at(-1)}`,
	};
	const monthOptions = Array.from({ length: 12 }, (_, monthIndex) => ({
		value: `${year}-${padTwoDigits(monthIndex + 1)}`,
		label: formatMonthName(monthIndex, locale, 'short'),
	}));

	function turnPage(direction) {
		setVisibleMonth(addCalendarMonths(visibleMonth, direction * step.monthCount).slice(0, 7));
	}

	function chooseYear(chosenYear) {
		setVisibleMonth(`${chosenYear}-${month}`);
		if (precision === 'year') onChange(chosenYear);
		else setLevel('month');
	}

	function chooseMonth(chosenMonth) {
		setVisibleMonth(chosenMonth);
		if (precision === 'month') onChange(chosenMonth);
		else setLevel('day');
	}

	return (
		<View className="min-h-[340px] gap-1">
			<View className="flex-row items-center justify-between">
				<IconButton
					icon="chevron-left"
					label={`Previous ${step.name}`}
					onPress={() => turnPage(-1)}
				/>
				<Button
					label={titles[level]}
					aria-label={`${titles[level]}, choose a year`}
					icon={level === 'year' ? undefined : 'chevron-down'}
					variant="plain"
					className="shrink flex-row-reverse gap-1 px-2"
					onPress={() => setLevel(level === 'year' ? precision : 'year')}
				/>
				<IconButton icon="chevron-right" label={`Next ${step.name}`} onPress={() => turnPage(1)} />
			</View>
			{level === 'day' && <DayGrid month={visibleMonth} value={value} onChange={onChange} />}
			{level === 'month' && (
				<OptionGrid
					label="Month"
					options={monthOptions}
					columnCount={3}
					value={value.slice(0, 7)}
					onChange={chooseMonth}
				/>
			)}
			{level === 'year' && (
				<OptionGrid
					label="Year"
					options={pageYears.map((pageYear) => ({ value: pageYear, label: pageYear }))}
					columnCount={4}
					value={value.slice(0, 4)}
					onChange={chooseYear}
				/>
			)}
		</View>
	);
}
