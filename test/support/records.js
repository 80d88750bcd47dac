import { saveProvider } from '@/database/providers';
import { saveReferral } from '@/database/referrals';
import { saveTreatment } from '@/database/treatments';
import { importPhoto } from '@/lib/photoImport';
import { getPhotoDirectory } from '@/lib/storagePaths';

/** Stores a pending whole-mouth filling, changed by `fields`. Resolves to its id. */
export function addTreatment(database, fields) {
	return saveTreatment(database, {
		procedureName: 'Filling',
		procedureType: 'filling',
		status: fields?.completedDate ? 'completed' : 'pending',
		currencyCode: 'USD',
		toothNumbers: [],
		photos: [],
		...fields,
	});
}

export function addProvider(database, fields) {
	return saveProvider(database, { name: 'Riverside Dental', ...fields });
}

/** Stores a received endodontics referral, with a new specialist unless `fields` names one. */
export async function addReferral(database, fields) {
	return saveReferral(database, {
		category: 'endodontics',
		specialistId:
			fields?.specialistId ?? (await addProvider(database, { name: 'Northgate Endodontics' })),
		reason: 'Lingering pain',
		referralDate: '2027-01-05',
		status: 'received',
		toothNumbers: [],
		photos: [],
		...fields,
	});
}

/** Stores photo files, and resolves to the `photos` field of a treatment or referral. */
export async function createPhotos(services, photoCount) {
	const photos = [];
	while (photos.length < photoCount) {
		const { uris } = await services.imagePicker.takePhoto();
		photos.push(await importPhoto(services, uris[0]));
	}
	return photos;
}

export function listPhotoFiles({ files }) {
	return files.listFileNames(getPhotoDirectory(files));
}
