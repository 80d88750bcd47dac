import { BackupError } from '@/backup/errors';
import { isIntactPhoto } from '@/backup/photoCheck';
import { MAX_BACKUP_PHOTO_BYTES } from '@/constants/backup';

const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;
const MAX_ASCII_CODE = 0x7f;

/**
 * Converts bytes to text through a file, because the phone's TextDecoder is JavaScript. Returns
 * null when the conversion fails on bytes that are not ASCII, as it does on iOS.
 */
async function convertToText(files, bytes, textUri) {
	await files.writeBytes(textUri, bytes);
	const text = await files.readText(textUri).catch((error) => {
		if (bytes.every((byte) => byte <= MAX_ASCII_CODE)) throw error;
		return null;
	});
	await files.deleteEntry(textUri);
	return text;
}

/** Returns the value of a JSON string's content, less any line wrapping, or null if invalid. */
function unescapeBase64(text) {
	if (!text.includes('\\')) return text;
	try {
		return JSON.parse(`"${text}"`).replace(/[\r\n]/g, '');
	} catch {
		return null;
	}
}

function getDecodedSize(base64) {
	const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
	return (base64.length / 4) * 3 - paddingLength;
}

/**
 * Decodes one `dataBase64` value of a backup file into a photo file, with native calls only.
 *
 * @param {object} files The files service.
 * @param {string} sourceUri The backup file.
 * @param {{ start: number, end: number }} range The value's byte offsets.
 * @param {string} photoUri
 * @returns {Promise<boolean>} False when the value is not a whole JPEG in valid base64.
 */
export async function decodePhoto(files, sourceUri, range, photoUri) {
	const bytes = await files.readBytes(sourceUri, range.start, range.end - range.start);
	const text = await convertToText(files, bytes, `${photoUri}.txt`);
	const base64 = text === null ? null : unescapeBase64(text);
	if (base64 === null || base64.length % 4 !== 0) return false;
	const sizeBytes = getDecodedSize(base64);
	if (sizeBytes > MAX_BACKUP_PHOTO_BYTES) throw new BackupError('PHOTO_TOO_LARGE', { sizeBytes });

	try {
		await files.writeBase64(photoUri, base64);
	} catch (error) {
		// The pattern visits every character, so it runs only to tell bad data from a disk fault.
		if (BASE64_PATTERN.test(base64)) throw error;
		return false;
	}
	// The native decoders skip some invalid characters, which shortens the file.
	const hasExpectedSize = (await files.getFileSize(photoUri)) === sizeBytes;
	return hasExpectedSize && isIntactPhoto(files, photoUri, sizeBytes);
}
