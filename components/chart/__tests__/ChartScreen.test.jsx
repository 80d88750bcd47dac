import {
	chooseOption,
	getControl,
	getControlNames,
	longPressControl,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addProvider, addReferral, addTreatment } from '@/test/support/records';
import { renderApp, settleUpdates } from '@/test/support/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

function renderWithTreatments(treatments, options) {
	const prepare = (database) =>
		Promise.all(treatments.map((fields) => addTreatment(database, fields)));
	return renderApp({ prepare, ...options });
}

async function pressChartAt(locationX, locationY) {
	const surface = screen.getByTestId('chart-surface');
	fireEvent(surface, 'pressIn', { nativeEvent: { locationX, locationY } });
	fireEvent.press(surface);
	await settleUpdates();
}

describe('the chart', () => {
	it('hints at the first step while there are no treatments', async () => {
		await renderApp();

		expect(screen.getByText('Tap a tooth to add a treatment')).toBeOnTheScreen();
	});

	it('counts pending and overdue treatments in its centre', async () => {
		await renderWithTreatments([{ scheduledDate: '2027-01-09' }, { scheduledDate: '2027-01-10' }]);

		expect(screen.getByText('2')).toBeOnTheScreen();
		expect(screen.getByText('1 overdue')).toBeOnTheScreen();
	});

	it('opens #32 for a press on the lower back tooth at the left of the screen', async () => {
		await renderApp();

		await pressChartAt(67, 330);

		expect(screen.getByText('#32 Lower right third molar')).toBeOnTheScreen();
		expect(screen.getByText('Universal 32 · FDI 48 · Palmer LR8')).toBeOnTheScreen();
	});

	it('ignores a press in its centre', async () => {
		await renderApp();

		await pressChartAt(195, 290);

		expect(screen).toHavePathname('/');
	});

	it('does not colour a tooth for a cancelled treatment', async () => {
		await renderWithTreatments([{ status: 'cancelled', toothNumbers: [3] }]);

		expect(getControl('#3 Upper right first molar, healthy')).toBeOnTheScreen();
	});

	it('lists only the marks in use in its legend', async () => {
		await renderWithTreatments([
			{ procedureType: 'crown', completedDate: '2020', toothNumbers: [3] },
		]);

		expect(screen.getByText('Crown')).toBeOnTheScreen();
		expect(screen.queryByText('Implant')).toBeNull();
	});

	it('labels teeth in the chosen notation', async () => {
		await renderApp({ url: '/tooth-numbers' });

		await chooseOption(/^FDI/);
		await pressControl('Back');

		expect(getControl('16 Upper right first molar, healthy')).toBeOnTheScreen();
	});
});

describe('a long press on a tooth', () => {
	it('gives haptic feedback', async () => {
		const { services } = await renderApp();

		await longPressControl(/^#17 /);

		expect(services.haptics.longPressCount).toBe(1);
	});

	it('changes nothing when the confirmation is cancelled', async () => {
		await renderApp();

		await longPressControl(/^#17 /);
		await pressControl('Cancel');

		expect(getControl('#17 Lower left third molar, healthy')).toBeOnTheScreen();
	});

	it('warns about pending treatments and still allows the change', async () => {
		await renderWithTreatments([{ toothNumbers: [17] }]);

		await longPressControl(/^#17 /);
		expect(screen.getByText(/still has 1 pending treatment/)).toBeOnTheScreen();
		await pressControl('Mark as missing');

		expect(getControl('#17 Lower left third molar, missing, work pending')).toBeOnTheScreen();
	});

	it('has a screen reader action as its equivalent', async () => {
		await renderApp();

		await runExternalEvent(() => fireEvent(getControl(/^#17 /), 'accessibilityAction'));

		expect(screen.getByText('Mark this tooth as missing?')).toBeOnTheScreen();
	});

	it('reports a failed write', async () => {
		const { services } = await renderApp();

		await longPressControl(/^#17 /);
		services.database.failNextWrite();
		await pressControl('Mark as missing');

		expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
	});
});

describe('appointments', () => {
	async function addAppointments(database) {
		const providerId = await addProvider(database);
		const crown = { procedureName: 'Crown', toothNumbers: [3], providerId, notes: 'Private' };
		await addTreatment(database, { ...crown, scheduledDate: '2027-01-18', scheduledTime: '09:30' });
		await addReferral(database, { status: 'booked', appointmentAt: '2027-01-11T14:00' });
	}

	it('shows the soonest of treatments and referrals on the chart', async () => {
		await renderApp({ prepare: addAppointments });

		expect(getControl(/^Next appointment: Endodontics referral, Tomorrow, 2:00/)).toBeOnTheScreen();
	});

	it('opens the list of all upcoming ones', async () => {
		await renderApp({ prepare: addAppointments });

		await pressControl(/^Next appointment/);

		expect(getControlNames(/^Add to calendar/)).toEqual([
			'Add to calendar: Endodontics referral',
			'Add to calendar: Crown · #3',
		]);
	});

	it('replaces the card with a header button on a short screen', async () => {
		await renderApp({ prepare: addAppointments, windowSize: { width: 320, height: 568 } });

		expect(getControlNames(/appointment/)).toEqual(['Upcoming appointments']);
	});

	it('gives the calendar only a neutral title, the time and the provider', async () => {
		const { services } = await renderApp({ url: '/appointments', prepare: addAppointments });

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
		const { services } = await renderApp({ url: '/appointments', prepare: addAppointments });
		services.calendar.setOutcome(outcome);

		await pressControl('Add to calendar: Crown · #3');

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});
