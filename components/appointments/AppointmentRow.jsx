import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/TodayContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useLocale } from '@/hooks/useLocale';
import { formatAppointmentDay, formatAppointmentTitle } from '@/lib/appointments';
import { formatCalendarDate } from '@/lib/dateFormats';
import { getRecordHref } from '@/lib/routes';
import { joinParts } from '@/lib/text';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

export default function AppointmentRow({ appointment, onAddToCalendar }) {
	const { kind, id, date, providerName } = appointment;
	const locale = useLocale();
	const title = formatAppointmentTitle(appointment, useToothNotation());
	const dayText = formatAppointmentDay(appointment, useToday(), locale);

	return (
		<View className="pb-2.5">
			<CardGroup>
				<Pressable
					role="button"
					aria-label={joinParts(
						[title, formatCalendarDate(date, locale), dayText, providerName],
						', ',
					)}
					onPress={() => router.navigate(getRecordHref(kind, id))}
					className="flex-row items-center gap-3 p-3.5 active:opacity-60"
				>
					<DateTile date={date} />
					<View className="flex-1">
						<Text variant="title" numberOfLines={2}>
							{title}
						</Text>
						<Text variant="secondary">{dayText}</Text>
						{providerName && (
							<Text variant="secondary" numberOfLines={1}>
								{providerName}
							</Text>
						)}
					</View>
					<Icon name="chevron-right" size={18} color="mutedForeground" />
				</Pressable>
				<Button
					label="Add to calendar"
					aria-label={`Add to calendar: ${title}`}
					icon="calendar"
					variant="plain"
					onPress={() => onAddToCalendar(appointment)}
				/>
			</CardGroup>
		</View>
	);
}
