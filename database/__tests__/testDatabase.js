import { openDatabase } from '@/database/openDatabase';
import { getPhotoUri } from '@/lib/storagePaths';
import { createFakeServices } from '@/test/fakes';
import { createFakeDatabase } from '@/test/fakes/database';
import { addTreatment } from '@/test/support/records';

/** In America/New_York, where Jest runs, this is the evening of 10 January. */
export const START_TIME = '2027-01-11T02:00:00.000Z';

/** Opens an empty database whose clock stands at START_TIME until `setTime` moves it. */
export async function openTestDatabase(databaseService = createFakeDatabase()) {
	let now = START_TIME;
	const clock = { getNow: () => new Date(now) };
	const services = createFakeServices({ database: databaseService, clock });
	const setTime = (isoInstant) => {
		now = isoInstant;
	};
	return { services, setTime, database: await openDatabase(services) };
}

export function addCompletedTreatment(database, overrides) {
	return addTreatment(database, { status: 'completed', completedDate: '2026-06-01', ...overrides });
}

/** Stores the file `<id>.jpg` and returns its draft, as a form does. */
export function createPhotoDraft({ files }, id) {
	const fileName = `${id}.jpg`;
	files.setFileBytes(getPhotoUri(files, fileName), Uint8Array.of(0xff, 0xd8));
	return { id, fileName, width: 800, height: 600 };
}

export function getIds(records) {
	return records.map(({ id }) => id);
}

export async function getPageIds(pagePromise) {
	return getIds((await pagePromise).items);
}
