import { prepareRestore } from '@/backup/prepareRestore';
import {
	launchDevice,
	listCacheFiles,
	pickContent,
	prepareContent,
	readFixture,
	readSpecDocument,
} from '@/test/support/device';

const SPEC_BYTES = readFixture('spec-fields-only.dentalbackup');
const SPEC_COUNTS = { providers: 3, treatments: 5, referrals: 2, photos: 2 };
const CONTENT_URI = 'content://provider/document/17';

let device;

beforeEach(async () => {
	device = await launchDevice();
});

describe('prepareRestore', () => {
	it('reports the date and counts of the file', async () => {
		expect(await prepareContent(device, SPEC_BYTES)).toMatchObject({
			createdAt: '2026-12-20T18:30:00.000Z',
			recordCounts: SPEC_COUNTS,
		});
	});

	it.each([
		{ uri: CONTENT_URI, mimeType: 'application/octet-stream' },
		{ uri: CONTENT_URI, mimeType: null },
		{ uri: 'content://provider/renamed.json', mimeType: 'application/json' },
		{ uri: 'file:///picked/renamed.json', mimeType: 'application/json' },
	])('accepts a backup picked as %j', async (pickerOptions) => {
		const { recordCounts } = await prepareContent(device, SPEC_BYTES, pickerOptions);

		expect(recordCounts).toEqual(SPEC_COUNTS);
	});

	it('leaves only the staged photos in the cache', async () => {
		await prepareContent(device, SPEC_BYTES);

		expect(listCacheFiles(device).map((uri) => uri.slice(-4))).toEqual(['.jpg', '.jpg']);
	});

	it('never uses a name from the file as a path', async () => {
		const document = readSpecDocument((draft) => {
			draft.photos[0].fileName = '../SQLite/dentary.db';
		});

		const { records } = await prepareContent(device, document);

		expect(records.photos[0].fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
	});

	it.each([CONTENT_URI, 'file:///picked/a.dentalbackup'])('does not change %s', async (uri) => {
		await prepareContent(device, SPEC_BYTES.slice(), { uri });

		expect(device.files.getFileBytes(uri)).toEqual(SPEC_BYTES);
	});

	it('reads a copy and never a content URI', async () => {
		const readBytes = jest.spyOn(device.files, 'readBytes');

		await prepareContent(device, SPEC_BYTES, { uri: CONTENT_URI });

		expect(readBytes.mock.calls.map(([uri]) => uri)).not.toContain(CONTENT_URI);
	});

	it('rejects a copy that is shorter than the original', async () => {
		const pickedFile = { ...(await pickContent(device, '')), sizeBytes: SPEC_BYTES.length };

		await expect(prepareRestore(pickedFile, device)).rejects.toMatchObject({
			title: 'Could not read this file',
		});
	});

	it('rejects a file that the provider cannot copy', async () => {
		device.files.failNextCall('copyFile');

		await expect(prepareContent(device, SPEC_BYTES)).rejects.toMatchObject({
			title: 'Could not read this file',
		});
	});

	it('refuses a video without copying it', async () => {
		const pickedFile = { uri: CONTENT_URI, sizeBytes: 900e9, mimeType: 'video/mp4' };

		await expect(prepareRestore(pickedFile, device)).rejects.toMatchObject({
			code: 'WRONG_FORMAT',
		});
	});

	it('refuses a large file of another kind after one read', async () => {
		const readBytes = jest.spyOn(device.files, 'readBytes');

		await expect(prepareContent(device, new Uint8Array(5_000_000))).rejects.toMatchObject({
			code: 'NOT_JSON_OBJECT',
		});
		expect(readBytes).toHaveBeenCalledTimes(1);
	});

	it('reports rising progress that ends at 1', async () => {
		const fractions = [];

		await prepareContent({ ...device, onProgress: (value) => fractions.push(value) }, SPEC_BYTES);

		expect(fractions.map((value) => value.toFixed(2))).toEqual(['0.50', '0.64', '0.89', '1.00']);
	});

	it('stops and deletes the staged files on cancel', async () => {
		const controller = new AbortController();
		const options = { ...device, signal: controller.signal, onProgress: () => controller.abort() };

		await expect(prepareContent(options, SPEC_BYTES)).rejects.toMatchObject({ code: 'CANCELLED' });
		expect(listCacheFiles(device)).toEqual([]);
	});

	it.each([CONTENT_URI, 'file:///picked/a.dentalbackup'])(
		'reports too little free space for %s',
		async (uri) => {
			const pickedFile = await pickContent(device, SPEC_BYTES, { uri });
			device.files.setAvailableBytes(10_000_000);

			await expect(prepareRestore(pickedFile, device)).rejects.toMatchObject({
				title: 'Not enough storage space',
			});
		},
	);

	it('reports a disk that fills up while photos are staged', async () => {
		const onProgress = (fraction) => fraction > 0.5 && device.files.setAvailableBytes(0);

		await expect(prepareContent({ ...device, onProgress }, SPEC_BYTES)).rejects.toMatchObject({
			title: 'Not enough storage space',
		});
	});

	it.each(['readText', 'writeBase64'])('does not blame the file when %s fails', async (name) => {
		device.files.failNextCall(name);

		await expect(prepareContent(device, SPEC_BYTES)).rejects.toMatchObject({
			code: 'RESTORE_FAILED',
		});
	});
});
