// Timings are too noisy to assert, so these tests check the plans that keep the reads fast.
import { openTestDatabase } from '@/database/__tests__/testDatabase';
import { listUpcomingAppointments } from '@/database/appointments';
import { listToothPhotos } from '@/database/photos';
import { listProviders } from '@/database/providers';
import { listReferrals } from '@/database/referrals';
import { getSpending } from '@/database/spending';
import { listRestorations, listTeeth } from '@/database/teeth';
import {
	listHistoryByTooth,
	listPendingTreatments,
	listTreatmentHistory,
} from '@/database/treatmentLists';

const search = { text: 'crown upper 3', notation: 'universal' };
const toothNumber = 3;

/** Runs a read and returns the steps of its query plans. */
async function explainRead(readRecords, options) {
	const { database } = await openTestDatabase();
	const steps = [];
	const read = (task) =>
		database.read((connection) =>
			task({
				async getAllAsync(sql, params) {
					const rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params);
					steps.push(...rows.map(({ detail }) => detail));
					return connection.getAllAsync(sql, params);
				},
			}),
		);
	await readRecords({ read }, options);
	return steps;
}

describe('query plans', () => {
	it.each([
		['listPendingTreatments', listPendingTreatments, {}],
		['listTreatmentHistory', listTreatmentHistory, {}],
		['a search of the history', listTreatmentHistory, { search }],
		['listReferrals', listReferrals, {}],
		['listProviders', listProviders, {}],
	])('%s reads in index order, without sorting', async (_, readRecords, options) => {
		const steps = await explainRead(readRecords, options);

		expect(steps).not.toContainEqual(expect.stringMatching(/B-TREE FOR (.* OF )?ORDER BY/));
	});

	it.each([
		['listTeeth', 'treatments_by_type', listTeeth, {}],
		['listRestorations', 'treatments_by_type', listRestorations, {}],
		['listHistoryByTooth', 'treatment_teeth_by_tooth', listHistoryByTooth, {}],
		["a tooth's history", 'treatment_teeth_by_tooth', listTreatmentHistory, { toothNumber }],
		["a tooth's referrals", 'referral_teeth_by_tooth', listReferrals, { toothNumber }],
		['listToothPhotos', 'photos_by_treatment', listToothPhotos, { toothNumber }],
		['appointments', 'treatments_pending', listUpcomingAppointments, { today: '2027-01-10' }],
		['appointments', 'referrals_upcoming', listUpcomingAppointments, { today: '2027-01-10' }],
		['getSpending', 'treatments_spending', getSpending, {}],
		['listProviders', 'treatments_by_provider', listProviders, {}],
	])('%s uses the index %s', async (_, indexName, readRecords, options) => {
		const steps = await explainRead(readRecords, options);

		expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName}`));
	});
});
