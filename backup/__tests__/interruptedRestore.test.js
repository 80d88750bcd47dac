import { BackupError } from '@/backup/errors';
import { createFakeDatabase } from '@/test/fakes/database';
import { createFakeFiles } from '@/test/fakes/files';
import {
	launchDeviceWithSample,
	listCacheFiles,
	listOrphanedPhotoFiles,
	readAllData,
	readRestoredData,
	readSpecDocument,
	restartDevice,
	restoreContent,
} from '@/test/support/device';

const FILE_METHOD_PATTERN = /^(append|copy|create|delete|getAvailable|getFileSize|move|read|write)/;
const DATABASE_METHOD_PATTERN = /Async$/;

/** Returns a copy of `target` that calls `onCall` before each method whose name matches. */
function interceptMethods(target, namePattern, onCall) {
	const entries = Object.entries(target).map(([name, value]) => {
		if (!namePattern.test(name)) return [name, value];
		const intercept = async (...parameters) => {
			onCall(name);
			return value(...parameters);
		};
		return [name, intercept];
	});
	return Object.fromEntries(entries);
}

/** Restores over a sample history, failing each operation whose index `shouldFail` selects. */
async function runRestore(shouldFail) {
	const operationNames = [];
	let isRestoring = false;
	function recordOperation(name) {
		if (!isRestoring) return;
		operationNames.push(name);
		if (shouldFail(operationNames.length - 1)) throw new Error(`Injected failure of ${name}`);
	}

	const database = createFakeDatabase();
	const open = async () =>
		interceptMethods(await database.open(), DATABASE_METHOD_PATTERN, recordOperation);
	const device = await launchDeviceWithSample('typical', {
		database: { ...database, open },
		files: interceptMethods(createFakeFiles(), FILE_METHOD_PATTERN, recordOperation),
	});
	const oldData = await readAllData(device);

	isRestoring = true;
	const error = await restoreContent(device, readSpecDocument()).catch((reason) => reason);
	isRestoring = false;
	return { operationNames, error, oldData, restartedDevice: await restartDevice(device) };
}

describe('an interrupted restore', () => {
	let allOperationNames;
	let newData;

	beforeAll(async () => {
		allOperationNames = (await runRestore(() => false)).operationNames;
		newData = await readRestoredData(readSpecDocument());
	});

	it('is exercised at every kind of file and database operation', () => {
		expect([...new Set(allOperationNames)].sort()).toEqual([
			'copyFile',
			'createDirectory',
			'deleteEntry',
			'execAsync',
			'getAllAsync',
			'getAvailableBytes',
			'getFileSize',
			'moveFile',
			'readBytes',
			'readText',
			'runAsync',
			'writeBase64',
			'writeBytes',
		]);
	});

	// After a kill, no later operation takes effect either, not even a rollback or a cleanup.
	it.each([
		['fails', (index, failingIndex) => index === failingIndex],
		['is killed', (index, failingIndex) => index >= failingIndex],
	])('leaves whole data after a restart when it %s at any operation', async (_name, shouldFail) => {
		const outcomes = new Set();

		for (const failingIndex of allOperationNames.keys()) {
			const { error, oldData, restartedDevice } = await runRestore((index) =>
				shouldFail(index, failingIndex),
			);
			outcomes.add(error?.constructor ?? 'restored');

			expect({
				failingIndex,
				data: await readAllData(restartedDevice),
				orphanedFiles: await listOrphanedPhotoFiles(restartedDevice),
				cacheFiles: listCacheFiles(restartedDevice),
			}).toEqual({
				failingIndex,
				data: error ? oldData : newData,
				orphanedFiles: [],
				cacheFiles: [],
			});
		}

		expect([...outcomes]).toEqual([BackupError, 'restored']);
	});
});
