import OptionGrid from '@/components/pickers/OptionGrid';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/useLocale';
import { padTwoDigits } from '@/lib/calendarDates';
import { formatTime } from '@/lib/dateFormats';
import { useState } from 'react';
import { View } from 'react-native';

const DEFAULT_TIME = '09:00';
const PERIOD_LABELS = { am: 'AM', pm: 'PM' };

function createHourOption(hour, label) {
	return { value: padTwoDigits(hour), label, spokenLabel: `Hour ${label}` };
}

function listHourOptions(uses24HourClock, period) {
	if (uses24HourClock) {
		return Array.from({ length: 24 }, (_, hour) => createHourOption(hour, padTwoDigits(hour)));
	}
	const firstHour = period === 'am' ? 0 : 12;
	return Array.from({ length: 12 }, (_, index) =>
		createHourOption(firstHour + index, String(index || 12)),
	);
}

const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => {
	const minute = padTwoDigits(index * 5);
	return { value: minute, label: minute, spokenLabel: `Minute ${minute}` };
});

/** Asks for a time (`HH:mm`), on the device's 12 or 24 hour clock. */
export default function TimeSheet({ title, initialTime, onConfirm, onClose }) {
	const locale = useLocale();
	const [time, setTime] = useState(initialTime ?? DEFAULT_TIME);
	const [hour, minute] = time.split(':');
	const period = Number(hour) < 12 ? 'am' : 'pm';

	function changePeriod(nextPeriod) {
		const nextHour = (Number(hour) % 12) + (nextPeriod === 'pm' ? 12 : 0);
		setTime(`${padTwoDigits(nextHour)}:${minute}`);
	}

	const footer = (
		<View className="flex-row items-center gap-3">
			<Text variant="title" className="flex-1">
				{formatTime(time, locale)}
			</Text>
			<Button label="Done" className="min-w-28" onPress={() => onConfirm(time)} />
		</View>
	);

	return (
		<Sheet title={title} footer={footer} onClose={onClose}>
			{!locale.uses24HourClock && (
				<SegmentedControl
					label="Morning or afternoon"
					options={PERIOD_LABELS}
					value={period}
					onChange={changePeriod}
				/>
			)}
			<Text variant="label">Hour</Text>
			<OptionGrid
				label="Hour"
				options={listHourOptions(locale.uses24HourClock, period)}
				columnCount={6}
				value={hour}
				onChange={(nextHour) => setTime(`${nextHour}:${minute}`)}
			/>
			<Text variant="label">Minute</Text>
			<OptionGrid
				label="Minute"
				options={MINUTE_OPTIONS}
				columnCount={6}
				value={minute}
				onChange={(nextMinute) => setTime(`${hour}:${nextMinute}`)}
			/>
		</Sheet>
	);
}
