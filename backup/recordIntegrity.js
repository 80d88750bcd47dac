import { BackupError } from '@/backup/errors';
import { MAX_PHOTO_COUNT } from '@/constants/limits';

const PRIMARY_KEYS = {
	teeth: ['number'],
	providers: ['id'],
	treatments: ['id'],
	treatmentTeeth: ['treatmentId', 'toothNumber'],
	referrals: ['id'],
	referralTeeth: ['referralId', 'toothNumber'],
	photos: ['id'],
};

const PHOTO_OWNER_KEYS = [
	{ tableName: 'photos', fieldName: 'treatmentId', targetName: 'treatments' },
	{ tableName: 'photos', fieldName: 'referralId', targetName: 'referrals' },
];

const FOREIGN_KEYS = [
	{ tableName: 'treatments', fieldName: 'providerId', targetName: 'providers' },
	{ tableName: 'treatmentTeeth', fieldName: 'treatmentId', targetName: 'treatments' },
	{ tableName: 'referrals', fieldName: 'specialistId', targetName: 'providers' },
	{ tableName: 'referrals', fieldName: 'referringProviderId', targetName: 'providers' },
	{ tableName: 'referralTeeth', fieldName: 'referralId', targetName: 'referrals' },
	...PHOTO_OWNER_KEYS,
];

function assertUniqueKeys(tables, tableName) {
	const keys = new Set();
	tables[tableName].forEach((record, index) => {
		const key = PRIMARY_KEYS[tableName].map((fieldName) => record[fieldName]).join();
		if (keys.has(key)) throw new BackupError('DUPLICATE_RECORD', { tableName, index, key });
		keys.add(key);
	});
}

function assertTargetsExist(tables, foreignKey) {
	const { tableName, fieldName, targetName } = foreignKey;
	const targetIds = new Set(tables[targetName].map(({ id }) => id));
	const index = tables[tableName].findIndex(
		(record) => record[fieldName] !== null && !targetIds.has(record[fieldName]),
	);
	if (index !== -1) throw new BackupError('MISSING_REFERENCE', { ...foreignKey, index });
}

function assertPhotoLimit(tables, { fieldName, targetName }) {
	const photoCounts = new Map();
	for (const { [fieldName]: ownerId } of tables.photos) {
		photoCounts.set(ownerId, (photoCounts.get(ownerId) ?? 0) + 1);
	}
	const index = tables[targetName].findIndex(({ id }) => photoCounts.get(id) > MAX_PHOTO_COUNT);
	if (index !== -1) throw new BackupError('TOO_MANY_PHOTOS', { tableName: targetName, index });
}

/**
 * Checks the rules that span records, so that the user learns of a fault before confirming, and
 * with its cause. Throws a BackupError for the first one.
 *
 * @param {Record<string, object[]>} tables Valid records by table name.
 */
export function assertRecordIntegrity(tables) {
	Object.keys(PRIMARY_KEYS).forEach((tableName) => assertUniqueKeys(tables, tableName));
	FOREIGN_KEYS.forEach((foreignKey) => assertTargetsExist(tables, foreignKey));
	PHOTO_OWNER_KEYS.forEach((ownerKey) => assertPhotoLimit(tables, ownerKey));
}
