import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useCurrentHour, useToday } from '@/context/TodayContext';
import { listUpcomingAppointments } from '@/database/appointments';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePermissionNotice } from '@/hooks/usePermissionNotice';
import { buildCalendarEvent, getEarliestUpcomingTime } from '@/lib/appointments';
import { useMutation } from '@tanstack/react-query';

export function useUpcomingAppointments() {
	const filter = { today: useToday(), earliestTime: getEarliestUpcomingTime(useCurrentHour()) };
	return usePagedDatabaseQuery('appointments', listUpcomingAppointments, filter);
}

/** Opens the system's event dialog. Takes the appointment. */
export function useAddToCalendar() {
	const { calendar } = useServices();
	const { showToast, showErrorToast } = useToast();
	const showPermissionNotice = usePermissionNotice();

	return useMutation({
		mutationFn: (appointment) => calendar.addEvent(buildCalendarEvent(appointment)),
		onSuccess: (outcome) => {
			if (outcome === 'saved') showToast('Added to your calendar');
			if (outcome === 'denied') {
				showPermissionNotice(
					'Calendar access is off',
					'Dentary needs it only to add the appointments you choose. You can allow it in your device’s settings.',
				);
			}
		},
		onError: () => showErrorToast('Could not open your calendar'),
	});
}
