import AppointmentRow from '@/components/appointments/AppointmentRow';
import QueryContent from '@/components/layout/QueryContent';
import ReadableColumn from '@/components/layout/ReadableColumn';
import RecordList from '@/components/layout/RecordList';
import Screen from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useAddToCalendar, useUpcomingAppointments } from '@/hooks/useAppointments';
import { getRecordHref } from '@/lib/routes';
import { router } from 'expo-router';

export default function AppointmentsRoute() {
	const appointmentsQuery = useUpcomingAppointments();
	const { mutate: addToCalendar } = useAddToCalendar();

	function renderAppointments(appointments) {
		if (appointments.length === 0) {
			return (
				<EmptyState
					icon="calendar"
					title="Nothing coming up"
					message="Treatments and referrals with a date ahead appear here."
					actionLabel="Add treatment"
					onAction={() => router.navigate(getRecordHref('treatment', NEW_RECORD_ID))}
				/>
			);
		}
		return (
			<RecordList
				items={appointments.map((record) => ({ key: record.kind + record.id, record }))}
				renderItem={({ record }) => (
					<AppointmentRow appointment={record} onAddToCalendar={addToCalendar} />
				)}
				pagedQuery={appointmentsQuery}
				ListFooterComponent={
					<Text variant="secondary" className="px-4 pt-1">
						Calendars often sync online, so an entry holds only “Dental appointment”, the time and
						the provider.
					</Text>
				}
			/>
		);
	}

	return (
		<Screen title="Appointments" onBack={() => router.back()}>
			<ReadableColumn>
				<QueryContent queries={[appointmentsQuery]}>{renderAppointments}</QueryContent>
			</ReadableColumn>
		</Screen>
	);
}
