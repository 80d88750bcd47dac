import { createPhotoDraft, getPageIds, openTestDatabase } from '@/database/__tests__/testDatabase';
import { getSettings, recordBackup, updateSettings } from '@/database/settings';
import {
	countRecords,
	eraseAllRecords,
	readSnapshot,
	replaceAllRecords,
} from '@/database/snapshot';
import { updateTooth } from '@/database/teeth';
import { listPendingTreatments } from '@/database/treatmentLists';
import { addReferral, addTreatment, listPhotoFiles } from '@/test/support/records';

let database;
let services;
let snapshot;

beforeEach(async () => {
	({ database, services } = await openTestDatabase());
	await updateTooth(database, 17, { isMissing: true, missingSince: '2019', note: 'Impacted' });
	await addTreatment(database, {
		id: 'crown',
		procedureName: 'Crown',
		toothNumbers: [3, 4],
		photos: [createPhotoDraft(services, 'xray')],
	});
	await addReferral(database, {
		toothNumbers: [3],
		photos: [createPhotoDraft(services, 'letter')],
	});
	snapshot = await readSnapshot(database);
});

function createTreatments(length) {
	return Array.from({ length }, (_, index) => ({ ...snapshot.treatments[0], id: `copy-${index}` }));
}

describe('readSnapshot', () => {
	it('excludes a write that is queued while it reads', async () => {
		const [concurrentSnapshot] = await Promise.all([readSnapshot(database), addReferral(database)]);

		expect(concurrentSnapshot).toEqual(snapshot);
	});
});

describe('replaceAllRecords', () => {
	it('reproduces a snapshot in another database', async () => {
		const { database: otherDatabase } = await openTestDatabase();
		await addReferral(otherDatabase, { toothNumbers: [9] });

		await replaceAllRecords(otherDatabase, snapshot);

		expect(await readSnapshot(otherDatabase)).toEqual(snapshot);
	});

	it('makes the new records searchable', async () => {
		await replaceAllRecords(database, { treatments: createTreatments(1) });
		const search = { text: 'crown', notation: 'universal' };

		expect(await getPageIds(listPendingTreatments(database, { search }))).toEqual(['copy-0']);
	});

	it('deletes only the files that no new photo refers to', async () => {
		await replaceAllRecords(database, { ...snapshot, photos: [snapshot.photos[0]] });

		expect(await listPhotoFiles(services)).toEqual(['xray.jpg']);
	});

	it('inserts 1,001 treatments in fewer than 20 writes', async () => {
		const previousWriteCount = services.database.writeCount;

		await replaceAllRecords(database, { treatments: createTreatments(1001) });

		expect((await countRecords(database)).treatments).toBe(1001);
		expect(services.database.writeCount - previousWriteCount).toBeLessThan(20);
	});

	it('keeps the previous records and files when the third treatment is invalid', async () => {
		const treatments = createTreatments(13);
		treatments[2].providerId = 'absent';

		await expect(replaceAllRecords(database, { treatments })).rejects.toThrow('FOREIGN KEY');

		expect(await readSnapshot(database)).toEqual(snapshot);
		expect(await listPhotoFiles(services)).toHaveLength(2);
	});

	it('keeps the settings', async () => {
		await updateSettings(database, { lockEnabled: true, toothNotation: 'fdi' });
		await recordBackup(database, { snapshotAt: snapshot.createdAt });
		const expected = await getSettings(database);

		await replaceAllRecords(database, snapshot);

		expect(await getSettings(database)).toEqual(expected);
	});

	it('leaves no unsaved change', async () => {
		await replaceAllRecords(database, snapshot);

		expect((await getSettings(database)).backupNeededSince).toBeNull();
	});
});

describe('eraseAllRecords', () => {
	it('leaves the records of a fresh install', async () => {
		const { database: freshDatabase } = await openTestDatabase();

		await eraseAllRecords(database);

		expect(await readSnapshot(database)).toEqual(await readSnapshot(freshDatabase));
	});

	it('deletes the photo files', async () => {
		await eraseAllRecords(database);

		expect(await listPhotoFiles(services)).toEqual([]);
	});

	it('leaves no erased text in the database file', async () => {
		await eraseAllRecords(database);

		expect(Buffer.from(services.database.exportBytes()).includes('Impacted')).toBe(false);
	});
});

describe('countRecords', () => {
	it('counts each kind of record', async () => {
		expect(await countRecords(database)).toEqual({
			providers: 1,
			treatments: 1,
			referrals: 1,
			photos: 2,
		});
	});
});
