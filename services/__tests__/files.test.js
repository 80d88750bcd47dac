import { createNodeFiles } from '@/dev/node/nodeFiles';
import { createFilesService } from '@/services/files';
import { createFakeFiles } from '@/test/fakes/files';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'dentary-files-'));

afterAll(() => fs.rmSync(rootPath, { recursive: true }));

describe.each([
	['createFilesService', createFilesService],
	['createFakeFiles', createFakeFiles],
	['createNodeFiles', () => createNodeFiles(rootPath)],
])('%s', (_name, createFiles) => {
	let files;
	let directoryUri;
	let firstUri;
	let secondUri;

	beforeEach(async () => {
		files = createFiles();
		directoryUri = `${files.cacheDirectory}parent/child/`;
		firstUri = `${directoryUri}first.txt`;
		secondUri = `${directoryUri}second.txt`;
		await files.createDirectory(directoryUri);
		await files.appendText(firstUri, 'abcdef');
	});

	afterEach(() => files.deleteEntry(`${files.cacheDirectory}parent/`));

	it('ends its directory URIs in a slash', () => {
		expect([files.documentDirectory.at(-1), files.cacheDirectory.at(-1)]).toEqual(['/', '/']);
	});

	it('reports free space', async () => {
		expect(await files.getAvailableBytes()).toBeGreaterThan(0);
	});

	it('keeps the files of a directory that is created again', async () => {
		await files.createDirectory(directoryUri);

		expect(await files.readText(firstUri)).toBe('abcdef');
	});

	it('lists files and not subdirectories', async () => {
		await files.createDirectory(`${directoryUri}nested/`);

		expect(await files.listFileNames(directoryUri)).toEqual(['first.txt']);
	});

	it('lists nothing for an absent directory', async () => {
		expect(await files.listFileNames(`${directoryUri}absent/`)).toEqual([]);
	});

	it('reports a size in UTF-8 bytes', async () => {
		await files.appendText(secondUri, 'é🦷');

		expect(await files.getFileSize(secondUri)).toBe(6);
	});

	it('reports null as the size of an absent file', async () => {
		expect(await files.getFileSize(secondUri)).toBeNull();
	});

	it('deletes a file', async () => {
		await files.deleteEntry(firstUri);

		expect(await files.listFileNames(directoryUri)).toEqual([]);
	});

	it('deletes a directory with everything below it', async () => {
		await files.deleteEntry(`${files.cacheDirectory}parent/`);

		expect(await files.getFileSize(firstUri)).toBeNull();
	});

	it.each(['absent.txt', 'absent/'])('accepts the deletion of %s', async (name) => {
		await expect(files.deleteEntry(`${directoryUri}${name}`)).resolves.toBeUndefined();
	});

	it('moves a file', async () => {
		await files.moveFile(firstUri, secondUri);

		expect(await files.listFileNames(directoryUri)).toEqual(['second.txt']);
	});

	it('copies a file', async () => {
		await files.copyFile(firstUri, secondUri);

		expect(await files.readText(firstUri)).toBe('abcdef');
		expect(await files.readText(secondUri)).toBe('abcdef');
	});

	it.each(['moveFile', 'copyFile'])('rejects %s onto an existing file', async (methodName) => {
		await files.appendText(secondUri, 'existing');

		await expect(files[methodName](firstUri, secondUri)).rejects.toThrow(/exists/);
	});

	it('rejects a write into an absent directory', async () => {
		await expect(files.writeBase64(`${directoryUri}absent/a.jpg`, 'QUJD')).rejects.toThrow();
	});

	it('rejects a read of an absent file', async () => {
		await expect(files.readBytes(secondUri, 0, 1)).rejects.toThrow();
	});

	it('appends text', async () => {
		await files.appendText(firstUri, 'ghi');

		expect(await files.readText(firstUri)).toBe('abcdefghi');
	});

	it('replaces longer content with the bytes of a subarray', async () => {
		await files.writeBytes(firstUri, new Uint8Array([65, 66, 67, 68]).subarray(1, 3));

		expect(await files.readText(firstUri)).toBe('BC');
	});

	it('reads a byte range', async () => {
		expect([...(await files.readBytes(firstUri, 1, 2))]).toEqual([98, 99]);
	});

	it('stops a byte range at the end of the file', async () => {
		expect([...(await files.readBytes(firstUri, 4, 100))]).toEqual([101, 102]);
	});

	it('decodes base64 on write', async () => {
		await files.writeBase64(secondUri, '/9j/AA==');

		expect([...(await files.readBytes(secondUri, 0, 100))]).toEqual([255, 216, 255, 0]);
	});

	it('encodes base64 on read', async () => {
		expect(await files.readBase64(firstUri)).toBe('YWJjZGVm');
	});
});
