import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const OUTCOME_BY_DIALOG_ACTION = { saved: 'saved', canceled: 'cancelled', deleted: 'cancelled' };

// The event dialog runs outside the app on Android and from iOS 17, where it needs no permission.
async function requestDialogPermission() {
	if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= 17) return true;

	const permission = await Calendar.requestCalendarPermissionsAsync();
	return permission.granted;
}

export function createCalendarService() {
	return {
		/**
		 * Opens the system's event dialog. Android ignores `alertMinutesBefore` and never reports
		 * what the user chose, so its outcome is always 'unknown'.
		 *
		 * @returns {Promise<'saved' | 'cancelled' | 'denied' | 'unknown'>}
		 */
		async addEvent({ title, startDate, endDate, isAllDay, location, alertMinutesBefore }) {
			if (!(await requestDialogPermission())) return 'denied';

			const event = {
				title,
				startDate,
				endDate,
				allDay: isAllDay,
				// The iOS record declares location as a non-optional String.
				location: location ?? '',
				alarms: [{ relativeOffset: -alertMinutesBefore }],
			};
			// In the app's own task, closing Android's dialog returns to the app.
			const { action } = await Calendar.createEventInCalendarAsync(event, {
				startNewActivityTask: false,
			});
			return OUTCOME_BY_DIALOG_ACTION[action] ?? 'unknown';
		},
	};
}
