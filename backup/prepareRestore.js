import { assertFreeSpace, classifyFailure } from '@/backup/diskSpace';
import { readDocument } from '@/backup/documentReader';
import { BackupError } from '@/backup/errors';
import { decodePhoto } from '@/backup/photoDecoder';
import { resolveLocalFile } from '@/backup/pickedFile';
import { createProgress } from '@/backup/progress';
import { parseRecords } from '@/backup/recordParser';
import { deleteTemporaryEntry } from '@/backup/temporaryFiles';
import { getTemporaryDirectory } from '@/lib/storagePaths';

const BASE64_DECODED_RATIO = 3 / 4;

async function stageBackup(source, directoryUri, { files, ids, locale, onProgress, signal }) {
	// The file is read twice: once for the records, and once for the photos.
	const progress = createProgress(2 * source.sizeBytes, { onProgress, signal });
	const { document, photoRanges } = await readDocument(source, { files, progress });
	const { createdAt, records } = parseRecords(document, locale.getSettings().currencyCode);
	await assertFreeSpace(files, source.sizeBytes * BASE64_DECODED_RATIO);

	const photos = [];
	for (const [index, { dataBase64: rangeIndex, ...fields }] of records.photos.entries()) {
		const range = photoRanges[rangeIndex];
		const fileName = `${ids.createId()}.jpg`;
		const isIntact = await decodePhoto(files, source.uri, range, `${directoryUri}${fileName}`);
		if (!isIntact) throw new BackupError('DAMAGED_PHOTO', { index });
		photos.push({ ...fields, fileName });
		await progress.advance(range.end - range.start);
	}
	await progress.finish();

	const recordCounts = {
		providers: records.providers.length,
		treatments: records.treatments.length,
		referrals: records.referrals.length,
		photos: photos.length,
	};
	return { createdAt, recordCounts, records: { ...records, photos }, directoryUri };
}

/**
 * Reads and validates a whole backup, and stages its photos in the cache under new names. It
 * changes neither the app's data nor the picked file. Rejects with a BackupError.
 *
 * @param {{ uri: string, sizeBytes: number | null, mimeType: string | null }} pickedFile
 * @param {object} options
 * @param {object} options.files The files service.
 * @param {object} options.ids The ids service.
 * @param {object} options.locale The locale service, for the default currency.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {{ aborted: boolean }} [options.signal]
 * @returns {Promise<{ createdAt: string, recordCounts: object }>} The staged restore, for either
 *   commitRestore or discardRestore.
 */
export async function prepareRestore(pickedFile, options) {
	const { files, ids } = options;
	// A directory for each attempt keeps the cleanup of a cancelled one away from the next.
	const directoryUri = `${getTemporaryDirectory(files, 'restore')}${ids.createId()}/`;
	const copyUri = `${directoryUri}source.json`;
	try {
		await files.createDirectory(directoryUri);
		const source = await resolveLocalFile(files, pickedFile, copyUri);
		const stagedRestore = await stageBackup(source, directoryUri, options);
		await deleteTemporaryEntry(files, copyUri);
		return stagedRestore;
	} catch (cause) {
		const error = await classifyFailure(files, cause, 'RESTORE_FAILED');
		await deleteTemporaryEntry(files, directoryUri);
		throw error;
	}
}
