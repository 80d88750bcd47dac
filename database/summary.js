import {
	createDentalRecordColumns,
	createProviderNameColumn,
	parseToothNumbers,
} from '@/database/dentalRecords';
import { listProviders } from '@/database/providers';
import { REFERRALS } from '@/database/tables';
import { listRestorations, listTeeth } from '@/database/teeth';
import { TREATMENT_COLUMNS } from '@/database/treatments';

const SELECT_PENDING_TREATMENTS = `
	SELECT ${TREATMENT_COLUMNS} FROM treatments WHERE status = 'pending'
	ORDER BY scheduled_date NULLS LAST, scheduled_time, created_at, rowid`;

const SELECT_COMPLETED_TREATMENTS = `
	SELECT ${TREATMENT_COLUMNS} FROM treatments WHERE status = 'completed'
	ORDER BY completed_date DESC, created_at DESC, rowid DESC`;

const SELECT_OPEN_REFERRALS = `
	SELECT ${createDentalRecordColumns(REFERRALS)},
		${createProviderNameColumn('specialist_id', 'specialistName')},
		${createProviderNameColumn('referring_provider_id', 'referringProviderName')}
	FROM referrals WHERE status != 'closed'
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
			pendingTreatments: await selectRecords(SELECT_PENDING_TREATMENTS),
			completedTreatments: await selectRecords(SELECT_COMPLETED_TREATMENTS),
			openReferrals: await selectRecords(SELECT_OPEN_REFERRALS),
			providers: await listProviders(unqueuedDatabase),
		};
	});
}
