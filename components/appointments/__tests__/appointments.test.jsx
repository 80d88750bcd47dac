import {
	getControl,
	getControlNames,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addProvider, addReferral, addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

describe('appointments', () => {
	async function addAppointments(database) {
		const providerId = await addProvider(database);
		const crown = { procedureName: 'Crown', toothNumbers: [3], providerId, notes: 'Private' };
		await addTreatment(database, { ...crown, scheduledDate: '2027-01-18', scheduledTime: '09:30' });
		await addReferral(database, { status: 'booked', appointmentAt: '2027-01-11T14:00' });
	}

	it('shows the soonest of treatments and referrals on the chart', async () => {
		await renderApp({ prepareData: addAppointments });

		expect(getControl(/^Next appointment: Endodontics referral, Tomorrow, 2:00/)).toBeOnTheScreen();
	});

	it('moves on once the hour after an appointment has passed', async () => {
		await renderApp({ prepareData: addAppointments });

		await runExternalEvent(() => jest.advanceTimersByTime(28 * 60 * 60 * 1000));

		expect(getControl(/^Next appointment: Crown/)).toBeOnTheScreen();
	});

	it('has an empty state', async () => {
		await renderApp({ url: '/appointments' });

		expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
	});

	it('opens the list of all upcoming ones', async () => {
		await renderApp({ prepareData: addAppointments });

		await pressControl(/^Next appointment/);

		expect(getControlNames(/^Add to calendar/)).toEqual([
			'Add to calendar: Endodontics referral',
			'Add to calendar: Crown · #3',
		]);
	});

	it('replaces the card with a header button on a short screen', async () => {
		await renderApp({ prepareData: addAppointments, windowSize: { width: 320, height: 568 } });

		expect(getControlNames(/appointment/)).toEqual(['Upcoming appointments']);
	});

	it('gives the calendar only a neutral title, the time and the provider', async () => {
		const { services } = await renderApp({ url: '/appointments', prepareData: addAppointments });

		await pressControl('Add to calendar: Crown · #3');

		expect(services.calendar.events).toEqual([
			{
				title: 'Dental appointment',
				startDate: new Date(2027, 0, 18, 9, 30),
				endDate: new Date(2027, 0, 18, 10, 30),
				isAllDay: false,
				location: 'Riverside Dental',
				alertMinutesBefore: 1440,
			},
		]);
	});

	it.each([
		['denied', 'Calendar access is off'],
		['rejected', 'Could not open your calendar'],
	])('explains a %s calendar request', async (outcome, expectedText) => {
		const { services } = await renderApp({ url: '/appointments', prepareData: addAppointments });
		services.calendar.setOutcome(outcome);

		await pressControl('Add to calendar: Crown · #3');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
