import { parseToothNumbers } from '@/database/dentalRecords';
import { listProviders } from '@/database/providers';
import { REFERRAL_COLUMNS } from '@/database/referrals';
import { listRestorations, listTeeth } from '@/database/teeth';
import { COMPLETED, PENDING } from '@/database/treatmentLists';
import { TREATMENT_COLUMNS } from '@/database/treatments';

function createTreatmentQuery({ condition, order }) {
	return `SELECT ${TREATMENT_COLUMNS} FROM treatments WHERE ${condition} ORDER BY ${order}`;
}

const SELECT_OPEN_REFERRALS = `
	SELECT ${REFERRAL_COLUMNS} FROM referrals WHERE status != 'closed'
	ORDER BY referral_date DESC, created_at DESC, rowid DESC`;

/**
 * Reads the records of the summary for a dentist. No write runs between two of its queries.
 * @param {object} database
 * @returns {Promise<object>} `teeth`, `restorations`, `pendingTreatments` (soonest first),
 * `completedTreatments` and `openReferrals` (newest first), and `providers`.
 */
export function readSummaryRecords(database) {
	return database.read(async (connection) => {
		// Passing `database` to a repository function here would deadlock the queue.
		const unqueuedDatabase = { read: (task) => task(connection) };
		const selectRecords = async (sql) =>
			(await connection.getAllAsync(sql, [])).map(parseToothNumbers);

		return {
			teeth: await listTeeth(unqueuedDatabase),
			restorations: await listRestorations(unqueuedDatabase),
			pendingTreatments: await selectRecords(createTreatmentQuery(PENDING)),
			completedTreatments: await selectRecords(createTreatmentQuery(COMPLETED)),
			openReferrals: await selectRecords(SELECT_OPEN_REFERRALS),
			providers: await listProviders(unqueuedDatabase),
		};
	});
}
