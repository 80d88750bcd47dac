import {
	addCompletedTreatment,
	getPageIds,
	openTestDatabase,
} from '@/database/__tests__/testDatabase';
import { listUpcomingAppointments } from '@/database/appointments';
import { addReferral, addTreatment } from '@/test/support/records';

const today = '2027-01-10';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

describe('listUpcomingAppointments', () => {
	it('merges treatments and referrals from today on, soonest first', async () => {
		await addTreatment(database, {
			id: 'third',
			scheduledDate: '2027-01-18',
			scheduledTime: '14:00',
		});
		await addReferral(database, { id: 'second', appointmentAt: '2027-01-18T09:30' });
		await addTreatment(database, { id: 'first', scheduledDate: today });

		expect(await getPageIds(listUpcomingAppointments(database, { today }))).toEqual([
			'first',
			'second',
			'third',
		]);
	});

	it("splits a referral's appointment into date and time", async () => {
		const id = await addReferral(database, {
			category: 'endodontics',
			status: 'booked',
			appointmentAt: '2027-01-10T09:30',
			toothNumbers: [3],
		});

		expect((await listUpcomingAppointments(database, { today })).items).toEqual([
			{
				kind: 'referral',
				id,
				procedureName: null,
				category: 'endodontics',
				date: '2027-01-10',
				time: '09:30',
				providerName: 'Northgate Endodontics',
				toothNumbers: [3],
			},
		]);
	});

	it('omits past and undated records', async () => {
		await addTreatment(database, { scheduledDate: '2027-01-09' });
		await addTreatment(database);
		await addReferral(database, { appointmentAt: '2027-01-09T23:59' });
		await addReferral(database);

		expect((await listUpcomingAppointments(database, { today })).items).toEqual([]);
	});

	it('omits finished records', async () => {
		await addCompletedTreatment(database, { scheduledDate: '2027-01-18' });
		await addTreatment(database, { scheduledDate: '2027-01-18', status: 'cancelled' });
		await addReferral(database, { appointmentAt: '2027-01-18T09:30', status: 'attended' });
		await addReferral(database, { appointmentAt: '2027-01-18T09:30', status: 'closed' });

		expect((await listUpcomingAppointments(database, { today })).items).toEqual([]);
	});
});
