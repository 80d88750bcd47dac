import { MAX_BACKUP_PHOTO_BYTES, MAX_BACKUP_RECORD_BYTES } from '@/constants/backup';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { formatMegabytes } from '@/lib/fileSizes';

const INVALID_FILE_TITLE = 'This file is not a valid backup';
const BACKUP_FAILED_TITLE = 'Could not make the backup';

const RECORD_LABELS = {
	teeth: 'Tooth entry',
	providers: 'Provider',
	treatments: 'Treatment',
	treatmentTeeth: 'Treatment tooth',
	referrals: 'Referral',
	referralTeeth: 'Referral tooth',
	photos: 'Photo',
};

const FIELD_LABELS = {
	appointmentAt: 'appointment time',
	createdAt: 'creation time',
	dataBase64: 'image',
	isMissing: '"missing" mark',
	missingSince: '"missing since" date',
	schemaVersion: 'version number',
	updatedAt: 'edit time',
};

function formatRecord({ tableName, index }) {
	return `${RECORD_LABELS[tableName]} ${index + 1}`;
}

function formatField(fieldName) {
	const words = fieldName.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase();
	return FIELD_LABELS[fieldName] ?? words;
}

// The line under INVALID_FILE_TITLE, by error code.
const INVALID_FILE_DETAILS = {
	EMPTY_FILE: () => 'The file is empty. Download or copy it again.',
	WRONG_FORMAT: () => 'It is another kind of file. Choose one whose name ends in .dentalbackup.',
	NOT_JSON_OBJECT: () => 'It is another kind of file, or it was not saved as UTF-8 text.',
	INVALID_ENCODING: () => 'Its text is damaged, or it was not saved as UTF-8 text.',
	INCOMPLETE_FILE: () => 'The file is incomplete. Download or copy it again.',
	MALFORMED_JSON: () => 'The file is damaged or incomplete. Download or copy it again.',
	NEWER_VERSION: () => 'It was made by a newer version of Dentary. Update the app and try again.',
	RECORDS_TOO_LARGE: () =>
		`It holds more than ${formatMegabytes(MAX_BACKUP_RECORD_BYTES)} of records.`,
	PHOTO_TOO_LARGE: () => `It holds a photo larger than ${formatMegabytes(MAX_BACKUP_PHOTO_BYTES)}.`,
	INVALID_HEADER: ({ fieldName }) => `Its ${formatField(fieldName)} is missing or not valid.`,
	MISSING_TABLE: ({ tableName }) => `Its list of ${formatField(tableName)} is missing.`,
	INVALID_RECORD: (values) =>
		values.fieldName
			? `${formatRecord(values)} has a missing or invalid ${formatField(values.fieldName)}.`
			: `${formatRecord(values)} is damaged.`,
	DUPLICATE_RECORD: (values) => `${formatRecord(values)} repeats an earlier one.`,
	MISSING_REFERENCE: (values) =>
		`${formatRecord(values)} refers to a missing ${RECORD_LABELS[values.targetName].toLowerCase()}.`,
	TOO_MANY_PHOTOS: (values) => `${formatRecord(values)} has more than ${MAX_PHOTO_COUNT} photos.`,
	DAMAGED_PHOTO: ({ index }) => `Photo ${index + 1} is damaged.`,
};

// The title and the line under it, by error code, for failures that are not the file's fault.
const OTHER_MESSAGES = {
	CANCELLED: () => ['Cancelled', 'Your records have not changed.'],
	DISK_FULL: ({ missingBytes }) => [
		'Not enough storage space',
		`Free up ${missingBytes ? `at least ${formatMegabytes(missingBytes)}` : 'some space'} on this device and try again. Your records have not changed.`,
	],
	UNREADABLE_FILE: () => [
		'Could not read this file',
		'If it is in cloud storage, download it to this device and try again.',
	],
	RESTORE_FAILED: () => [
		'Could not restore the backup',
		'Your records have not changed. Choose the file and try again.',
	],
	BACKUP_FAILED: () => [BACKUP_FAILED_TITLE, 'Your records have not changed. Try again.'],
	BACKUP_TOO_LARGE: () => [
		BACKUP_FAILED_TITLE,
		`A backup holds at most ${formatMegabytes(MAX_BACKUP_RECORD_BYTES)} of records, not counting photos.`,
	],
	SAVE_FAILED: () => [
		'Could not save the backup there',
		'Any copy in that folder may be incomplete. Try again, or choose another folder.',
	],
	SHARE_FAILED: () => [
		'Could not share the backup',
		'The share sheet did not open, so the backup was not saved. Try again.',
	],
	BACKUP_NOT_RECORDED: () => [
		'Could not update the backup date',
		'Your backup file is fine, but Settings will not show it as the last backup.',
	],
	ERASE_FAILED: () => ['Could not erase your data', 'Your records have not changed. Try again.'],
};

/** The only error that backup and restore reject with. `title` and `detail` are for the user. */
export class BackupError extends Error {
	/**
	 * @param {string} code A key of INVALID_FILE_DETAILS or OTHER_MESSAGES.
	 * @param {object} [values] The values that the messages name, and the error's `cause`.
	 */
	constructor(code, { cause, ...values } = {}) {
		super(`${code} ${JSON.stringify(values)}`);
		this.name = 'BackupError';
		this.code = code;
		this.cause = cause;
		[this.title, this.detail] =
			code in INVALID_FILE_DETAILS
				? [INVALID_FILE_TITLE, INVALID_FILE_DETAILS[code](values)]
				: OTHER_MESSAGES[code](values);
	}
}
