import { describeOnPlatform } from '@/services/__tests__/platformTests';
import { createCalendarService } from '@/services/calendar';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

jest.mock('expo-calendar/legacy', () => ({
	createEventInCalendarAsync: jest.fn(),
	requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
	title: 'Dental appointment',
	startDate: new Date('2027-01-18T09:30:00'),
	endDate: new Date('2027-01-18T10:30:00'),
	isAllDay: false,
	location: 'Riverside Dental',
	alertMinutesBefore: 1440,
};
const calendar = createCalendarService();

function mockSystemVersion(version) {
	jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function getDialogEvent() {
	return Calendar.createEventInCalendarAsync.mock.lastCall[0];
}

beforeEach(() => {
	jest.clearAllMocks();
	mockSystemVersion(Platform.select({ ios: '17.0', android: 34 }));
	Calendar.createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

describe('addEvent', () => {
	it('fills the dialog with the event and an alert before its start', async () => {
		await calendar.addEvent(EVENT);

		expect(getDialogEvent()).toEqual({
			title: 'Dental appointment',
			startDate: EVENT.startDate,
			endDate: EVENT.endDate,
			allDay: false,
			location: 'Riverside Dental',
			alarms: [{ relativeOffset: -1440 }],
		});
	});

	it('passes a null location as empty text', async () => {
		await calendar.addEvent({ ...EVENT, location: null });

		expect(getDialogEvent().location).toBe('');
	});

	it('requests no permission on Android or iOS 17', async () => {
		await calendar.addEvent(EVENT);

		expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
	});

	it.each([
		['saved', 'saved'],
		['canceled', 'cancelled'],
		['deleted', 'cancelled'],
		['done', 'unknown'],
	])('maps the dialog action %s to %s', async (action, expectedOutcome) => {
		Calendar.createEventInCalendarAsync.mockResolvedValue({ action });

		expect(await calendar.addEvent(EVENT)).toBe(expectedOutcome);
	});
});

describeOnPlatform('ios', 'addEvent before version 17', () => {
	beforeEach(() => mockSystemVersion('16.7.2'));

	it('opens the dialog once the permission is granted', async () => {
		Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

		expect(await calendar.addEvent(EVENT)).toBe('saved');
	});

	it('reports a denied permission without opening the dialog', async () => {
		Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

		expect(await calendar.addEvent(EVENT)).toBe('denied');
		expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
	});
});
