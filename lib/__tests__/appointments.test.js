import { buildCalendarEvent } from '@/lib/appointments';

describe('buildCalendarEvent', () => {
	it('makes an appointment without a time an all-day event that alerts the morning before', () => {
		const event = buildCalendarEvent({ date: '2027-01-05', time: null, providerName: null });

		expect(event).toMatchObject({
			startDate: new Date(2027, 0, 5),
			endDate: new Date(2027, 0, 5),
			isAllDay: true,
			alertMinutesBefore: 900,
		});
	});
});
