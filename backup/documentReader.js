import { BackupError } from '@/backup/errors';
import { createPhotoDataScanner } from '@/backup/photoDataScanner';
import { MAX_BACKUP_PHOTO_BYTES, MAX_BACKUP_RECORD_BYTES } from '@/constants/backup';

const CHUNK_BYTES = 256 * 1024;
const PREFIX_BYTES = 1024;
// Base64 adds a third, and the rest allows for JSON escapes such as "\/" and "\u002B".
const MAX_PHOTO_TEXT_BYTES = 2 * MAX_BACKUP_PHOTO_BYTES;

async function assertStartsAsObject(files, uri) {
	const prefix = new TextDecoder().decode(await files.readBytes(uri, 0, PREFIX_BYTES));
	if (!/^\s*(\{|$)/.test(prefix)) throw new BackupError('NOT_JSON_OBJECT');
}

function decodeText(bytes) {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch (cause) {
		throw new BackupError('INVALID_ENCODING', { cause });
	}
}

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch (cause) {
		const isClosed = text.trimEnd().endsWith('}');
		throw new BackupError(isClosed ? 'MALFORMED_JSON' : 'INCOMPLETE_FILE', { cause });
	}
}

/**
 * Parses a JSON file without loading its photo data.
 *
 * @param {{ uri: string, sizeBytes: number }} source
 * @param {{ files: object, progress: object }} context
 * @returns {Promise<{ document: object, photoRanges: { start: number, end: number }[] }>} Each
 *   `dataBase64` string in `document` holds an index into `photoRanges`.
 */
export async function readDocument({ uri, sizeBytes }, { files, progress }) {
	if (sizeBytes === 0) throw new BackupError('EMPTY_FILE');
	await assertStartsAsObject(files, uri);

	const scanner = createPhotoDataScanner();
	for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
		const chunk = await files.readBytes(uri, offset, CHUNK_BYTES);
		scanner.scanChunk(chunk);
		const { recordBytes, openPhotoBytes } = scanner.getByteCounts();
		if (recordBytes > MAX_BACKUP_RECORD_BYTES) throw new BackupError('RECORDS_TOO_LARGE');
		if (openPhotoBytes > MAX_PHOTO_TEXT_BYTES) throw new BackupError('PHOTO_TOO_LARGE');
		await progress.advance(chunk.length);
	}

	// A cut inside a string can split a character, which is not a fault of the encoding.
	if (scanner.isInString()) throw new BackupError('INCOMPLETE_FILE');
	const document = parseJson(decodeText(scanner.getRemainder()));
	return { document, photoRanges: scanner.photoRanges };
}
