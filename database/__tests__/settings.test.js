import { openTestDatabase, START_TIME } from '@/database/__tests__/testDatabase';
import { getSettings, recordBackup, updateSettings } from '@/database/settings';
import { deleteTreatment } from '@/database/treatments';
import { addTreatment } from '@/test/support/records';

const SNAPSHOT_TIME = '2027-02-01T12:00:00.000Z';
const LATER_TIME = '2027-02-01T12:01:00.000Z';

let database;
let setTime;

beforeEach(async () => {
	({ database, setTime } = await openTestDatabase());
});

async function getBackupNeededSince() {
	return (await getSettings(database)).backupNeededSince;
}

describe('getSettings', () => {
	it('returns the defaults of a fresh install', async () => {
		expect(await getSettings(database)).toEqual({
			lockEnabled: false,
			lastBackupAt: null,
			backupNeededSince: null,
			appearance: 'system',
			toothNotation: 'universal',
		});
	});
});

describe('updateSettings', () => {
	it('keeps the settings that it is not given', async () => {
		await updateSettings(database, { lockEnabled: true });
		await updateSettings(database, { toothNotation: 'fdi' });

		expect(await getSettings(database)).toMatchObject({ lockEnabled: true, toothNotation: 'fdi' });
	});

	it('is not an unsaved change', async () => {
		await updateSettings(database, { appearance: 'dark' });

		expect(await getBackupNeededSince()).toBeNull();
	});

	it('rejects an unknown setting', async () => {
		await expect(updateSettings(database, { theme: 'dark' })).rejects.toThrow('received theme');
	});
});

describe('writeRecordChange', () => {
	it('keeps the time of the oldest unsaved change', async () => {
		await addTreatment(database);
		setTime(LATER_TIME);
		await addTreatment(database);

		expect(await getBackupNeededSince()).toBe(START_TIME);
	});

	it('counts a deletion as a change', async () => {
		const id = await addTreatment(database);
		await recordBackup(database, { snapshotAt: SNAPSHOT_TIME });
		setTime(LATER_TIME);

		await deleteTreatment(database, id);

		expect(await getBackupNeededSince()).toBe(LATER_TIME);
	});
});

describe('recordBackup', () => {
	it('marks the changes before the snapshot as saved', async () => {
		await addTreatment(database);

		await recordBackup(database, { snapshotAt: SNAPSHOT_TIME });

		expect(await getSettings(database)).toMatchObject({
			lastBackupAt: SNAPSHOT_TIME,
			backupNeededSince: null,
		});
	});

	it('leaves a change after the snapshot unsaved', async () => {
		await addTreatment(database);
		setTime(LATER_TIME);
		await addTreatment(database);

		await recordBackup(database, { snapshotAt: SNAPSHOT_TIME });

		expect(await getBackupNeededSince()).toBe(SNAPSHOT_TIME);
	});
});
