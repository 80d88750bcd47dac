import { BackupError } from '@/backup/errors';
import { RESERVED_DISK_BYTES } from '@/constants/backup';

/** Rejects with DISK_FULL unless `requiredBytes` fit on the disk with the reserve left free. */
export async function assertFreeSpace(files, requiredBytes) {
	const missingBytes = requiredBytes + RESERVED_DISK_BYTES - (await files.getAvailableBytes());
	if (missingBytes > 0) throw new BackupError('DISK_FULL', { missingBytes });
}

/**
 * Converts any failure to a BackupError. The platforms share no error code for a full disk, so
 * this reads the free space: call it before deleting the operation's files.
 *
 * @param {object} files The files service.
 * @param {Error} cause
 * @param {string} defaultCode The code when the disk is not full.
 * @returns {Promise<BackupError>}
 */
export async function classifyFailure(files, cause, defaultCode) {
	if (cause instanceof BackupError) return cause;
	const availableBytes = await files.getAvailableBytes().catch(() => Infinity);
	return new BackupError(availableBytes < RESERVED_DISK_BYTES ? 'DISK_FULL' : defaultCode, {
		cause,
	});
}
