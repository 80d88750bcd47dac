import {
	createProviderNameColumn,
	createToothNumbersColumn,
	parseToothNumbers,
} from '@/database/dentalRecords';
import { readPage } from '@/database/pages';
import { REFERRALS, TREATMENTS } from '@/database/tables';

const SELECT_APPOINTMENTS = `
	SELECT 'treatment' AS kind, id, procedure_name AS procedureName, NULL AS category,
		scheduled_date AS date, scheduled_time AS time,
		${createProviderNameColumn('provider_id', 'providerName')},
		${createToothNumbersColumn(TREATMENTS)}
	FROM treatments WHERE status = 'pending' AND scheduled_date >= ?1
		AND (scheduled_time IS NULL OR scheduled_date || 'T' || scheduled_time >= ?2)
	UNION ALL
	SELECT 'referral', id, NULL, category,
		substr(appointment_at, 1, 10), substr(appointment_at, 12),
		${createProviderNameColumn('specialist_id', 'providerName')},
		${createToothNumbersColumn(REFERRALS)}
	FROM referrals WHERE status IN ('received', 'booked') AND appointment_at >= ?2
	ORDER BY date, time, id`;

/**
 * Lists the appointments of pending treatments and of received or booked referrals, from today
 * on, soonest first. On one day, an appointment without a time comes first.
 * @param {object} database
 * @param {{ today: string, earliestTime?: string, offset?: number }} options Today's appointments
 * with a time before `earliestTime` (`HH:mm`) are left out.
 * @returns {Promise<{ items: object[], nextOffset: number | null }>} A treatment's `category` and
 * a referral's `procedureName` are null.
 */
export function listUpcomingAppointments(database, { today, earliestTime = '00:00', offset = 0 }) {
	const query = { sql: SELECT_APPOINTMENTS, params: [today, `${today}T${earliestTime}`] };
	return readPage(database, query, offset, parseToothNumbers);
}
