import { MAX_BACKUP_PHOTO_BYTES } from '@/constants/backup';

const JPEG_START_MARKER = [0xff, 0xd8];
const JPEG_END_MARKER = [0xff, 0xd9];

async function hasMarker(files, uri, offset, marker) {
	const bytes = await files.readBytes(uri, offset, marker.length);
	return marker.every((byte, index) => bytes[index] === byte);
}

/**
 * Tests that a file is a whole JPEG within the size limit. The writer and the reader both apply it,
 * so the app never writes a photo that it would refuse to restore.
 *
 * @param {object} files The files service.
 * @param {string} uri
 * @param {number} sizeBytes The file's size.
 * @returns {Promise<boolean>}
 */
export async function isIntactPhoto(files, uri, sizeBytes) {
	return (
		sizeBytes >= JPEG_START_MARKER.length + JPEG_END_MARKER.length &&
		sizeBytes <= MAX_BACKUP_PHOTO_BYTES &&
		(await hasMarker(files, uri, 0, JPEG_START_MARKER)) &&
		(await hasMarker(files, uri, sizeBytes - JPEG_END_MARKER.length, JPEG_END_MARKER))
	);
}
