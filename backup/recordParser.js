import { BackupError } from '@/backup/errors';
import { assertRecordIntegrity } from '@/backup/recordIntegrity';
import { BACKUP_FORMAT_MARKER, BACKUP_FORMAT_VERSION } from '@/constants/backup';
import { BACKUP_RECORD_SCHEMAS, instantField } from '@/schemas/backupRecords';

function assertSupportedFormat({ format, schemaVersion }) {
	if (format !== BACKUP_FORMAT_MARKER) throw new BackupError('WRONG_FORMAT');
	if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
		throw new BackupError('INVALID_HEADER', { fieldName: 'schemaVersion' });
	}
	if (schemaVersion > BACKUP_FORMAT_VERSION) {
		throw new BackupError('NEWER_VERSION', { schemaVersion });
	}
}

// Parsing record by record stops at the first error; z.array would collect every one.
function parseTable(document, tableName) {
	if (!Array.isArray(document[tableName])) throw new BackupError('MISSING_TABLE', { tableName });
	return document[tableName].map((record, index) => {
		const { data, error } = BACKUP_RECORD_SCHEMAS[tableName].safeParse(record);
		if (error) {
			const [fieldName] = error.issues[0].path;
			throw new BackupError('INVALID_RECORD', { tableName, index, fieldName, cause: error });
		}
		return data;
	});
}

/**
 * Validates a parsed backup and converts it to stored records. Throws a BackupError for the first
 * fault. Photos keep `dataBase64` and have no `fileName` yet.
 *
 * @param {object} document
 * @param {string} defaultCurrencyCode For treatments without a `currencyCode`.
 * @returns {{ createdAt: string, records: object }}
 */
export function parseRecords(document, defaultCurrencyCode) {
	assertSupportedFormat(document);
	const createdAt = instantField.safeParse(document.createdAt);
	if (!createdAt.success) throw new BackupError('INVALID_HEADER', { fieldName: 'createdAt' });

	const tables = Object.fromEntries(
		Object.keys(BACKUP_RECORD_SCHEMAS).map((name) => [name, parseTable(document, name)]),
	);
	assertRecordIntegrity(tables);

	const treatments = tables.treatments.map((treatment) => ({
		...treatment,
		currencyCode: treatment.currencyCode ?? defaultCurrencyCode,
	}));
	return { createdAt: createdAt.data, records: { ...tables, treatments } };
}
