import { assertFreeSpace, classifyFailure } from '@/backup/diskSpace';
import { BackupError } from '@/backup/errors';

const OTHER_MIME_TYPE_PATTERN = /^(audio\/|image\/|video\/|application\/(pdf|zip)$)/;

async function copyIntoCache(files, { uri, sizeBytes, mimeType }, copyUri) {
	// The content cannot be inspected before the copy, which is slow for a video.
	if (OTHER_MIME_TYPE_PATTERN.test(mimeType ?? '')) {
		throw new BackupError('WRONG_FORMAT', { mimeType });
	}
	await assertFreeSpace(files, sizeBytes ?? 0);
	try {
		await files.copyFile(uri, copyUri);
	} catch (cause) {
		throw await classifyFailure(files, cause, 'UNREADABLE_FILE');
	}
}

/**
 * Returns a local file with the picked file's content. A `content://` URI is the user's original,
 * which the app only copies; the copy can silently be short, so the sizes are compared.
 *
 * @param {object} files The files service.
 * @param {{ uri: string, sizeBytes: number | null, mimeType: string | null }} pickedFile
 * @param {string} copyUri Where to put a copy, if one is needed.
 * @returns {Promise<{ uri: string, sizeBytes: number }>}
 */
export async function resolveLocalFile(files, pickedFile, copyUri) {
	const isLocal = pickedFile.uri.startsWith('file:');
	if (!isLocal) await copyIntoCache(files, pickedFile, copyUri);

	const uri = isLocal ? pickedFile.uri : copyUri;
	const sizeBytes = await files.getFileSize(uri);
	const expectedBytes = pickedFile.sizeBytes ?? 0;
	if (sizeBytes === null || sizeBytes < expectedBytes) {
		throw new BackupError('UNREADABLE_FILE', { sizeBytes, expectedBytes });
	}
	return { uri, sizeBytes };
}
