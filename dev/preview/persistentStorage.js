import { createFakeDatabase } from '@/test/fakes/database';
import { createFakeFiles } from '@/test/fakes/files';
import { clear, del, entries, set } from 'idb-keyval';

const DATABASE_KEY = 'database';
const DOCUMENT_DIRECTORY = 'file:///documents/';

/** Creates the database and files fakes over IndexedDB, so that a reload acts as a restart. */
export async function createPersistentStorage() {
	const storedEntries = new Map(await entries());
	const initialBytes = storedEntries.get(DATABASE_KEY);
	storedEntries.delete(DATABASE_KEY);
	// IndexedDB completes writes in order, so the last one stands for all.
	let lastWrite = Promise.resolve();
	let isPersisting = true;

	const database = createFakeDatabase({
		initialBytes,
		onCommit() {
			if (isPersisting) lastWrite = set(DATABASE_KEY, database.exportBytes());
		},
	});
	const files = createFakeFiles({
		documentDirectory: DOCUMENT_DIRECTORY,
		initialEntries: storedEntries,
		createDisplayUri: (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
		onChange(uri, bytes) {
			if (!isPersisting || !uri.startsWith(DOCUMENT_DIRECTORY)) return;
			lastWrite = bytes ? set(uri, bytes) : del(uri);
		},
	});

	return {
		database,
		files,
		clear,
		waitForWrites: () => lastWrite,
		stopPersisting() {
			isPersisting = false;
		},
	};
}
