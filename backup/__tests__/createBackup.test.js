import { createBackup } from '@/backup/createBackup';
import { MAX_BACKUP_RECORD_BYTES } from '@/constants/backup';
import { saveProvider } from '@/database/providers';
import { readSnapshot } from '@/database/snapshot';
import { updateTooth } from '@/database/teeth';
import { getPhotoUri } from '@/lib/storagePaths';
import {
	createBackupBytes,
	launchDevice,
	listCacheFiles,
	parseJsonBytes,
	readRestoredData,
	readSpecDocument,
	restoreContent,
} from '@/test/support/device';

const NOW = new Date('2027-01-11T02:05:09.000Z');

let device;
let firstPhotoUri;

beforeEach(async () => {
	device = await launchDevice({ clock: { getNow: () => NOW } });
	await restoreContent(device, readSpecDocument());
	const { photos } = await readSnapshot(device.database);
	firstPhotoUri = getPhotoUri(device.files, photos[0].fileName);
});

describe('createBackup', () => {
	it('writes one JSON document with every table and photo, and amounts as decimals', async () => {
		const expectedDocument = readSpecDocument((document) => {
			document.createdAt = '2027-01-11T02:05:09.000Z';
			document.photos.forEach((photo) => delete photo.fileName);
		});

		expect(parseJsonBytes(await createBackupBytes(device))).toMatchObject(expectedDocument);
	});

	it('names the file by the local date and time', async () => {
		expect((await createBackup(device)).fileName).toBe('Dentary-2027-01-10-210509.dentalbackup');
	});

	it('reports the size of the file and the time of its snapshot', async () => {
		const backup = await createBackup(device);

		expect(backup).toMatchObject({
			sizeBytes: device.files.getFileBytes(backup.uri).length,
			snapshotAt: '2027-01-11T02:05:09.000Z',
			skippedPhotoCount: 0,
		});
	});

	it('replaces a backup from the same second', async () => {
		const firstBytes = await createBackupBytes(device);

		expect(await createBackupBytes(device)).toEqual(firstBytes);
	});

	it('leaves out a change made while it writes', async () => {
		const onProgress = () => saveProvider(device.database, { name: 'Added later' });

		const { providers } = parseJsonBytes(await createBackupBytes({ ...device, onProgress }));

		expect(providers).toHaveLength(3);
	});

	it('reports progress by photo bytes, and then completion', async () => {
		const onProgress = jest.fn();

		await createBackup({ ...device, onProgress });

		expect(onProgress.mock.calls.flat()).toEqual([7229 / 19511, 1, 1]);
	});

	describe.each([
		['gone', (files, uri) => files.deleteEntry(uri)],
		['empty', (files, uri) => files.setFileBytes(uri, new Uint8Array())],
		['truncated', (files, uri) => files.setFileBytes(uri, files.getFileBytes(uri).slice(0, 4096))],
		['unreadable', (files) => files.failNextCall('readBase64')],
	])('when a photo file is %s', (_name, damageFile) => {
		beforeEach(() => damageFile(device.files, firstPhotoUri));

		it('counts it as skipped', async () => {
			expect((await createBackup(device)).skippedPhotoCount).toBe(1);
		});

		it('writes a backup that restores the other photo', async () => {
			const { photos } = await readRestoredData(await createBackupBytes(device));

			expect(photos.map(({ id }) => id)).toEqual(['00000004-0000-4000-8000-000000000002']);
		});
	});

	it('stops and deletes the partial file on cancel', async () => {
		const controller = new AbortController();
		const options = { ...device, signal: controller.signal, onProgress: () => controller.abort() };

		await expect(createBackup(options)).rejects.toMatchObject({ code: 'CANCELLED' });
		expect(listCacheFiles(device)).toEqual([]);
	});

	it('names the space to free when the file would not fit', async () => {
		device.files.setAvailableBytes(8_000_000);

		await expect(createBackup(device)).rejects.toMatchObject({
			title: 'Not enough storage space',
			detail: expect.stringContaining('Free up at least 3 MB'),
		});
	});

	it('reports a disk that fills up during the write', async () => {
		const onProgress = () => device.files.setAvailableBytes(0);

		await expect(createBackup({ ...device, onProgress })).rejects.toMatchObject({
			code: 'DISK_FULL',
		});
	});

	it('deletes the partial file when a write fails', async () => {
		const onProgress = () => device.files.failNextCall('appendText');

		await expect(createBackup({ ...device, onProgress })).rejects.toMatchObject({
			code: 'BACKUP_FAILED',
		});
		expect(listCacheFiles(device)).toEqual([]);
	});

	it('reports a database that cannot be read', async () => {
		device.databaseService.setReadFailure(true);

		await expect(createBackup(device)).rejects.toMatchObject({ code: 'BACKUP_FAILED' });
	});

	it('refuses to produce a file with more records than a restore accepts', async () => {
		await updateTooth(device.database, 1, { note: 'x'.repeat(MAX_BACKUP_RECORD_BYTES) });

		await expect(createBackup(device)).rejects.toMatchObject({ code: 'BACKUP_TOO_LARGE' });
	});
});
