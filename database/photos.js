import { readPage } from '@/database/pages';
import { createSelectList } from '@/database/statements';
import { PHOTOS } from '@/database/tables';

/**
 * Lists the photos of a tooth's treatments and referrals, the most recently added first.
 * @param {object} database
 * @param {{ toothNumber: number, offset?: number }} options
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function listToothPhotos(database, { toothNumber, offset = 0 }) {
	const sql = `
		SELECT ${createSelectList(PHOTOS)} FROM photos
		WHERE treatment_id IN (SELECT treatment_id FROM treatment_teeth WHERE tooth_number = ?)
			OR referral_id IN (SELECT referral_id FROM referral_teeth WHERE tooth_number = ?)
		ORDER BY created_at DESC, sequence_number DESC`;
	return readPage(database, { sql, params: [toothNumber, toothNumber] }, offset);
}
