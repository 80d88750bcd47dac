import NextAppointment from '@/components/appointments/NextAppointment';
import ChartSkeleton from '@/components/chart/ChartSkeleton';
import MouthChart from '@/components/chart/MouthChart';
import StatusLegend from '@/components/chart/StatusLegend';
import QueryContent from '@/components/layout/QueryContent';
import Screen from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/icon-button';
import { useUpcomingAppointments } from '@/hooks/useAppointments';
import { useChartTeeth } from '@/hooks/useTeeth';
import { useTreatmentCounts } from '@/hooks/useTreatments';
import { router } from 'expo-router';
import { ScrollView, useWindowDimensions } from 'react-native';

// Below this window height, divided by the text scale, the appointment card is omitted.
const APPOINTMENT_CARD_MIN_HEIGHT = 660;

export default function ChartScreen({ selectedId, onSelect }) {
	const teethQuery = useChartTeeth();
	const countsQuery = useTreatmentCounts();
	const appointmentsQuery = useUpcomingAppointments();
	const { height, fontScale } = useWindowDimensions();
	const nextAppointment = appointmentsQuery.data?.[0];
	const hasRoomForCard = height / fontScale >= APPOINTMENT_CARD_MIN_HEIGHT;

	return (
		<Screen
			title="Chart"
			leading={
				nextAppointment &&
				!hasRoomForCard && (
					<IconButton
						icon="calendar"
						label="Upcoming appointments"
						onPress={() => router.navigate('/appointments')}
					/>
				)
			}
			trailing={
				<IconButton
					icon="share"
					label="Summary for a dentist"
					onPress={() => router.navigate('/summary')}
				/>
			}
		>
			<QueryContent
				queries={[teethQuery, countsQuery, appointmentsQuery]}
				skeleton={<ChartSkeleton />}
			>
				{(chartTeeth, counts) => (
					// It scrolls only in a window too short for a usable chart, such as a phone held sideways.
					<ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
						<MouthChart
							chartTeeth={chartTeeth}
							counts={counts}
							selectedToothNumber={selectedId && Number(selectedId)}
							onToothSelect={(toothNumber) => onSelect(String(toothNumber))}
						/>
						<StatusLegend chartTeeth={chartTeeth} />
						{nextAppointment && hasRoomForCard && <NextAppointment appointment={nextAppointment} />}
					</ScrollView>
				)}
			</QueryContent>
		</Screen>
	);
}
