import { commitRestore } from '@/backup/commitRestore';
import { createBackup } from '@/backup/createBackup';
import { openStorage } from '@/backup/openStorage';
import { prepareRestore } from '@/backup/prepareRestore';
import { readSnapshot } from '@/database/snapshot';
import { loadSampleData } from '@/dev/sampleData';
import { getPhotoDirectory, getPhotoUri } from '@/lib/storagePaths';
import { createFakeServices } from '@/test/fakes';
import { createFakeDatabase } from '@/test/fakes/database';
import fs from 'node:fs';
import path from 'node:path';

/** Returns the bytes of a file in test/fixtures/. */
export function readFixture(fileName) {
	return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures', fileName)));
}

/** Returns the parsed backup that uses only the format's original fields, after `edit`. */
export function readSpecDocument(edit = () => {}) {
	const document = parseJsonBytes(readFixture('spec-fields-only.dentalbackup'));
	edit(document);
	return document;
}

export function parseJsonBytes(bytes) {
	return JSON.parse(Buffer.from(bytes).toString());
}

/** Returns `content` between the JPEG start and end markers. */
export function createJpegBytes(content) {
	return new Uint8Array(
		Buffer.concat([[0xff, 0xd8], content, [0xff, 0xd9]].map((part) => Buffer.from(part))),
	);
}

/**
 * Performs the storage steps of a launch. The result holds the services with `database` opened,
 * so it serves as the options of every function in backup/.
 */
export async function launchDevice(overrides) {
	const services = createFakeServices(overrides);
	const database = await openStorage(services);
	return { ...services, database, databaseService: services.database };
}

/** Launches again from the committed database and the files, as after a kill. */
export async function restartDevice({ databaseService, files }) {
	// SQLite rolls back an unfinished transaction when it next opens the file; sql.js has no file.
	const connection = await databaseService.open();
	await connection.execAsync('ROLLBACK').catch(() => {});
	const database = createFakeDatabase({ initialBytes: databaseService.exportBytes() });
	return launchDevice({ database, files });
}

/** Writes a photo file as a form does, and returns its draft. */
export function storePhoto({ files, ids }, bytes) {
	const id = ids.createId();
	files.setFileBytes(getPhotoUri(files, `${id}.jpg`), bytes);
	return { id, fileName: `${id}.jpg`, width: 800, height: 600 };
}

/** Launches a device that holds a sample history in which no two photos are equal. */
export async function launchDeviceWithSample(sampleName = 'typical', overrides = {}) {
	const device = await launchDevice(overrides);
	let photoCount = 0;
	await loadSampleData(device.database, sampleName, {
		today: '2027-01-10',
		async createPhoto(kind) {
			photoCount += 1;
			const { id: _id, ...photo } = storePhoto(device, createJpegBytes(`${kind} ${photoCount}`));
			return photo;
		},
	});
	return device;
}

/** Returns every record, with each photo's content in place of its file name. */
export async function readAllData({ database, files }) {
	const { createdAt: _createdAt, photos, ...tables } = await readSnapshot(database);
	const photosWithData = photos.map(async ({ fileName, ...fields }) => ({
		...fields,
		dataBase64: await files.readBase64(getPhotoUri(files, fileName)),
	}));
	return { ...tables, photos: await Promise.all(photosWithData) };
}

/** Returns the names of the files in the photo directory that no record refers to. */
export async function listOrphanedPhotoFiles({ database, files }) {
	const { photos } = await readSnapshot(database);
	const fileNames = await files.listFileNames(getPhotoDirectory(files));
	return fileNames.filter((fileName) => !photos.some((photo) => photo.fileName === fileName));
}

export function listCacheFiles({ files }) {
	return files.listAllUris().filter((uri) => uri.startsWith(files.cacheDirectory));
}

export async function createBackupBytes(device) {
	return device.files.getFileBytes((await createBackup(device)).uri);
}

/** Picks `content`, which is bytes, text, or a document to serialize. */
export function pickContent({ documentPicker }, content, pickerOptions) {
	const isSerialized = typeof content === 'string' || ArrayBuffer.isView(content);
	documentPicker.setNextFile(isSerialized ? content : JSON.stringify(content), pickerOptions);
	return documentPicker.pickFile();
}

export async function prepareContent(device, content, pickerOptions) {
	return prepareRestore(await pickContent(device, content, pickerOptions), device);
}

export async function restoreContent(device, content, pickerOptions) {
	await commitRestore(await prepareContent(device, content, pickerOptions), device);
}

/** Restores `content` on a new device and returns all of its data. */
export async function readRestoredData(content, overrides) {
	const device = await launchDevice(overrides);
	await restoreContent(device, content);
	return readAllData(device);
}
