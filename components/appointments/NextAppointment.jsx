import { PressableCard } from '@/components/ui/card';
import { DateTile } from '@/components/ui/date-tile';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useToday } from '@/context/TodayContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useLocale } from '@/hooks/useLocale';
import { formatAppointmentDay, formatAppointmentTitle } from '@/lib/appointments';
import { joinParts } from '@/lib/text';
import { router } from 'expo-router';
import { View } from 'react-native';

export default function NextAppointment({ appointment }) {
	const title = formatAppointmentTitle(appointment, useToothNotation());
	const dayText = formatAppointmentDay(appointment, useToday(), useLocale());
	const details = joinParts([dayText, appointment.providerName]);

	return (
		<View className="px-4 pb-2.5">
			<PressableCard
				label={`Next appointment: ${title}, ${details}`}
				onPress={() => router.navigate('/appointments')}
			>
				<View className="-my-1.5 -ml-1">
					<DateTile date={appointment.date} />
				</View>
				<View className="flex-1">
					<Text variant="title" numberOfLines={1}>
						{title}
					</Text>
					<Text variant="secondary" numberOfLines={1}>
						{details}
					</Text>
				</View>
				<View className="-mx-1.5">
					<Icon name="chevron-right" size={18} color="mutedForeground" />
				</View>
			</PressableCard>
		</View>
	);
}
