import { MEGABYTE } from '@/constants/units';

export const BACKUP_FORMAT_MARKER = 'dental-backup';
/** The file's `schemaVersion`. It is independent of the database's version. */
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_FILE_EXTENSION = '.dentalbackup';
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** The app reminds the user once a change has gone this many days without a backup. */
export const BACKUP_REMINDER_DAY_COUNT = 30;

/** The app warns before it shares a larger file. */
export const LARGE_BACKUP_BYTES = 200 * MEGABYTE;
/** The limit on everything in a file except its photo data. */
export const MAX_BACKUP_RECORD_BYTES = 50 * MEGABYTE;
/** The limit on one decoded photo. */
export const MAX_BACKUP_PHOTO_BYTES = 20 * MEGABYTE;
/** The free space that a backup or restore leaves for the database and the system. */
export const RESERVED_DISK_BYTES = 10 * MEGABYTE;
