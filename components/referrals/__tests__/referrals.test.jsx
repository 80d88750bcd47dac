import { getReferral } from '@/database/referrals';
import {
	chooseDate,
	enterText,
	getControl,
	getControlNames,
	pressControl,
} from '@/test/support/interactions';
import { addReferral } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { screen } from 'expo-router/testing-library';

function renderEditForm(fields) {
	const prepareData = (database) => addReferral(database, { id: 'stored', ...fields });
	return renderApp({ url: '/referral/stored', prepareData });
}

async function chooseAppointment(dayName) {
	await chooseDate('Appointment date', dayName);
	await pressControl(/^Appointment time,/);
	await pressControl('Done');
}

describe('the referral list', () => {
	async function addReferrals(database) {
		await addReferral(database, { category: 'oral_surgery', reason: 'Impacted wisdom tooth' });
		await addReferral(database, { category: 'oral_surgery', reason: 'Cyst' });
		await addReferral(database, { category: 'orthodontics', reason: 'Crowding' });
	}

	it('shows each section in category order, with its count', async () => {
		await renderApp({ url: '/referrals', prepareData: addReferrals });

		const texts = screen.getAllByText(/^(Orthodontics|Oral Surgery|\d)$/);

		expect(texts.map((text) => text.props.children)).toEqual([
			'Orthodontics',
			'1',
			'Oral Surgery',
			'2',
		]);
	});

	it('narrows to the referrals that match a search', async () => {
		await renderApp({ url: '/referrals', prepareData: addReferrals });

		await enterText('Search referrals', 'wisdom');

		expect(getControlNames(/^Northgate/)).toEqual([
			'Northgate Endodontics, Received, Impacted wisdom tooth, Jan 5, 2027',
		]);
	});

	it('says when a search has no results', async () => {
		await renderApp({ url: '/referrals', prepareData: addReferrals });

		await enterText('Search referrals', 'veneer');

		expect(screen.getByText('No results')).toBeOnTheScreen();
	});
});

describe('the referral form', () => {
	it('shows an error beside each required field', async () => {
		await renderApp({ url: '/referral/new' });

		await pressControl('Save');

		expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
		expect(screen.getByText('Choose a specialist.')).toBeOnTheScreen();
		expect(screen.getByText('Enter the reason for the referral.')).toBeOnTheScreen();
	});

	it('moves a received referral to booked when an appointment is set', async () => {
		await renderEditForm();

		await chooseDate('Appointment date', 'Jan 20, 2027');

		expect(getControl('Booked', 'radio')).toBeChecked();
	});

	it('leaves any other status as it is', async () => {
		await renderEditForm({ status: 'attended' });

		await chooseDate('Appointment date', 'Jan 8, 2027');

		expect(getControl('Attended', 'radio')).toBeChecked();
	});

	it('accepts an appointment on the referral date', async () => {
		const { database } = await renderEditForm();

		await chooseAppointment('Jan 5, 2027');
		await pressControl('Save');

		expect((await getReferral(database, 'stored')).appointmentAt).toBe('2027-01-05T09:00');
	});

	it('refuses an appointment before the referral date', async () => {
		await renderEditForm();

		await chooseAppointment('Jan 4, 2027');
		await pressControl('Save');

		expect(screen.getByText('Choose the referral date or a later date.')).toBeOnTheScreen();
	});
});
