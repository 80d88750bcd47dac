import { replaceAllRecords } from '@/database/snapshot';
import { buildRecords } from '@/dev/sampleData/buildRecords';
import { createGeneratedHistory } from '@/dev/sampleData/generatedHistory';
import { createImplantHistory } from '@/dev/sampleData/implantHistory';
import { createLongestHistory } from '@/dev/sampleData/longestHistory';
import { createTypicalHistory } from '@/dev/sampleData/typicalHistory';

const HISTORY_FACTORIES = {
	typical: createTypicalHistory,
	implant: createImplantHistory,
	small: (today) => createGeneratedHistory(today, { treatmentCount: 50, referralCount: 5 }),
	large: (today) => createGeneratedHistory(today, { treatmentCount: 5000, referralCount: 500 }),
	longest: createLongestHistory,
};

export const SAMPLE_NAMES = Object.keys(HISTORY_FACTORIES);

/**
 * Replaces all records with a sample history, dated relative to `today`.
 * @param {object} database
 * @param {'typical' | 'implant' | 'small' | 'large' | 'longest'} name
 * @param {object} options
 * @param {string} options.today `YYYY-MM-DD`.
 * @param {(kind: 'xray' | 'letter' | 'invoice') => Promise<object>} options.createPhoto Stores a
 * file in the photo directory and returns its `fileName`, `width` and `height`.
 */
export async function loadSampleData(database, name, { today, createPhoto }) {
	const createHistory = HISTORY_FACTORIES[name];
	if (!createHistory) {
		const names = SAMPLE_NAMES.join(', ');
		throw new RangeError(`name must be one of ${names}, received ${name}`);
	}
	const records = await buildRecords(createHistory(today), {
		createId: database.createId,
		timestamp: database.getTimestamp(),
		createPhoto,
	});
	await replaceAllRecords(database, records);
}
