import { commitRestore, discardRestore } from '@/backup/commitRestore';
import { getSettings, recordBackup, updateSettings } from '@/database/settings';
import { countRecords } from '@/database/snapshot';
import {
	createBackupBytes,
	launchDeviceWithSample,
	listCacheFiles,
	listOrphanedPhotoFiles,
	prepareContent,
	readAllData,
	readRestoredData,
	readSpecDocument,
	restoreContent,
} from '@/test/support/device';

let device;
let oldData;
let newData;
let stagedRestore;

beforeEach(async () => {
	device = await launchDeviceWithSample();
	oldData = await readAllData(device);
	newData = await readRestoredData(readSpecDocument());
	stagedRestore = await prepareContent(device, readSpecDocument());
});

describe('commitRestore', () => {
	it('replaces every record and photo', async () => {
		await commitRestore(stagedRestore, device);

		expect(await readAllData(device)).toEqual(newData);
	});

	it('yields the counts of the preview', async () => {
		await commitRestore(stagedRestore, device);

		expect(await countRecords(device.database)).toEqual(stagedRestore.recordCounts);
	});

	it('deletes the old photo files and the staging directory', async () => {
		await commitRestore(stagedRestore, device);

		expect([...(await listOrphanedPhotoFiles(device)), ...listCacheFiles(device)]).toEqual([]);
	});

	it("keeps the device's settings", async () => {
		const settings = { lockEnabled: true, appearance: 'dark', toothNotation: 'fdi' };
		await updateSettings(device.database, settings);
		await recordBackup(device.database, { snapshotAt: '2026-05-01T00:00:00.000Z' });

		await commitRestore(stagedRestore, device);

		expect(await getSettings(device.database)).toMatchObject({
			...settings,
			lastBackupAt: '2026-05-01T00:00:00.000Z',
		});
	});

	it('allows a backup of the old data while the restore is staged', async () => {
		const backupBytes = await createBackupBytes(device);

		await commitRestore(stagedRestore, device);

		expect(await readRestoredData(backupBytes)).toEqual(oldData);
		expect(await readAllData(device)).toEqual(newData);
	});

	it("restores the device's own backup over its data", async () => {
		await restoreContent(device, await createBackupBytes(device));

		expect(await readAllData(device)).toEqual(oldData);
	});

	it('keeps the restored photos when it is called again', async () => {
		await commitRestore(stagedRestore, device);

		await expect(commitRestore(stagedRestore, device)).rejects.toThrow('RESTORE_FAILED');
		expect(await readAllData(device)).toEqual(newData);
	});

	it('keeps the old records and photos when the third of 13 treatments fails', async () => {
		const document = readSpecDocument(({ treatments }) => {
			while (treatments.length < 13) {
				treatments.push({ ...treatments[0], id: `added-${treatments.length}` });
			}
		});
		await device.database.write((connection) =>
			connection.execAsync(`
				CREATE TRIGGER fail_third_treatment BEFORE INSERT ON treatments
				WHEN (SELECT count(*) FROM treatments) = 2
				BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`),
		);

		await expect(restoreContent(device, document)).rejects.toThrow('RESTORE_FAILED');
		expect(await readAllData(device)).toEqual(oldData);
		expect(await listOrphanedPhotoFiles(device)).toEqual([]);
	});

	it('reports a full disk', async () => {
		device.files.setAvailableBytes(0);
		device.databaseService.failNextWrite();

		await expect(commitRestore(stagedRestore, device)).rejects.toMatchObject({ code: 'DISK_FULL' });
	});
});

describe('discardRestore', () => {
	it('deletes the staged photos and keeps the data', async () => {
		await discardRestore(stagedRestore, device);

		expect(listCacheFiles(device)).toEqual([]);
		expect(await readAllData(device)).toEqual(oldData);
	});
});
