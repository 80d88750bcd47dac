import { assertFreeSpace } from '@/backup/diskSpace';
import { BackupError } from '@/backup/errors';
import { isIntactPhoto } from '@/backup/photoCheck';
import { createProgress } from '@/backup/progress';
import {
	BACKUP_FORMAT_MARKER,
	BACKUP_FORMAT_VERSION,
	MAX_BACKUP_RECORD_BYTES,
} from '@/constants/backup';
import { getPhotoUri } from '@/lib/storagePaths';
import { toBackupTreatment } from '@/schemas/backupRecords';

const BASE64_EXPANSION = 4 / 3;

/** Returns an object's JSON without the closing brace, followed by the key of a last member. */
function stringifyWithOpenMember(object, key) {
	return `${JSON.stringify(object).slice(0, -1)},"${key}":`;
}

function stringifyRecords(snapshot) {
	const document = {
		format: BACKUP_FORMAT_MARKER,
		schemaVersion: BACKUP_FORMAT_VERSION,
		createdAt: snapshot.createdAt,
		teeth: snapshot.teeth,
		providers: snapshot.providers,
		treatments: snapshot.treatments.map(toBackupTreatment),
		treatmentTeeth: snapshot.treatmentTeeth,
		referrals: snapshot.referrals,
		referralTeeth: snapshot.referralTeeth,
	};
	return stringifyWithOpenMember(document, 'photos');
}

async function measurePhotoFiles(files, photos) {
	const photoFiles = [];
	for (const photo of photos) {
		const uri = getPhotoUri(files, photo.fileName);
		photoFiles.push({ photo, uri, sizeBytes: (await files.getFileSize(uri)) ?? 0 });
	}
	return photoFiles;
}

/** Returns null for a photo that is absent, damaged or unreadable, so that the rest is saved. */
async function readPhotoBase64(files, { uri, sizeBytes }) {
	try {
		return (await isIntactPhoto(files, uri, sizeBytes)) ? await files.readBase64(uri) : null;
	} catch {
		return null;
	}
}

/**
 * Writes a snapshot as a backup file, with one photo in memory at a time.
 *
 * @param {object} snapshot The result of readSnapshot.
 * @param {string} uri A file that does not exist, in a directory that does.
 * @param {{ files: object, onProgress?: Function, signal?: { aborted: boolean } }} options
 * @returns {Promise<{ sizeBytes: number, skippedPhotoCount: number }>}
 */
export async function writeBackupFile(snapshot, uri, { files, onProgress, signal }) {
	const recordsText = stringifyRecords(snapshot);
	const photoFiles = await measurePhotoFiles(files, snapshot.photos);
	const photoBytes = photoFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
	await assertFreeSpace(files, recordsText.length + photoBytes * BASE64_EXPANSION);

	const progress = createProgress(photoBytes, { onProgress, signal });
	let writtenPhotoCount = 0;
	let photoTextLength = 0;
	await files.appendText(uri, `${recordsText}[`);
	for (const photoFile of photoFiles) {
		const base64 = await readPhotoBase64(files, photoFile);
		if (base64 !== null) {
			const separator = writtenPhotoCount === 0 ? '' : ',';
			const fieldsText = stringifyWithOpenMember(photoFile.photo, 'dataBase64');
			await files.appendText(uri, `${separator}${fieldsText}"`);
			await files.appendText(uri, base64);
			await files.appendText(uri, '"}');
			writtenPhotoCount += 1;
			photoTextLength += base64.length;
		}
		await progress.advance(photoFile.sizeBytes);
	}
	await files.appendText(uri, ']}');

	const sizeBytes = await files.getFileSize(uri);
	if (sizeBytes - photoTextLength > MAX_BACKUP_RECORD_BYTES) {
		throw new BackupError('BACKUP_TOO_LARGE', { sizeBytes, photoTextLength });
	}
	await progress.finish();
	return { sizeBytes, skippedPhotoCount: photoFiles.length - writtenPhotoCount };
}
