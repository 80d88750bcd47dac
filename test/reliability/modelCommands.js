// Each command applies one user action both to a plain in-memory model and to the app's storage.
// `run(state)` receives `{ model, device, backup }`. An index selects a record modulo their count.
import { deleteProvider, saveProvider } from '@/database/providers';
import { deleteReferral, getReferral, saveReferral } from '@/database/referrals';
import { markTeethMissing, updateTooth } from '@/database/teeth';
import { deleteTreatment, getTreatment, saveTreatment } from '@/database/treatments';
import {
	createBackupBytes,
	restartDevice,
	restoreContent,
	storePhoto,
} from '@/test/support/device';
import {
	providerFields,
	referralFields,
	toothChanges,
	toothNumber,
	treatmentFields,
} from '@/test/support/recordArbitraries';
import * as fc from 'fast-check';

const REPOSITORIES = {
	treatments: { getRecord: getTreatment, saveRecord: saveTreatment, deleteRecord: deleteTreatment },
	referrals: { getRecord: getReferral, saveRecord: saveReferral, deleteRecord: deleteReferral },
};

const index = fc.nat(50);
// Null creates a record; an index edits one.
const editIndex = fc.option(index, { freq: 2 });

function selectId(recordsById, recordIndex) {
	const ids = Object.keys(recordsById);
	return recordIndex === null ? null : (ids[recordIndex % ids.length] ?? null);
}

/** Copies the model deeply. It holds only JSON values. */
function cloneModel(model) {
	return JSON.parse(JSON.stringify(model));
}

function createCommand(name, parameterArbitraries, applyCommand) {
	return fc.tuple(...parameterArbitraries).map((parameters) => ({
		run: (state) => applyCommand(state, ...parameters),
		[fc.toStringMethod]: () => `${name}${fc.stringify(parameters)}`,
	}));
}

async function applySaveProvider({ model, device }, recordIndex, fields) {
	const existingId = selectId(model.providers, recordIndex);
	model.providers[await saveProvider(device.database, { ...fields, id: existingId })] = fields;
}

async function applyDeleteProvider({ model, device }, recordIndex) {
	const id = selectId(model.providers, recordIndex);
	if (id === null) return;
	const isInUse = Object.values({ ...model.treatments, ...model.referrals }).some((record) =>
		[record.providerId, record.specialistId, record.referringProviderId].includes(id),
	);

	const deletion = deleteProvider(device.database, id);
	if (isInUse) {
		await expect(deletion).rejects.toMatchObject({ code: 'PROVIDER_IN_USE' });
	} else {
		await deletion;
		delete model.providers[id];
	}
}

// An edit keeps the record's second to tenth photos and appends the new ones.
async function saveDentalRecord({ model, device }, tableName, recordIndex, values) {
	const { photoContents, ...fields } = values;
	const existingId = selectId(model[tableName], recordIndex);
	const { getRecord, saveRecord } = REPOSITORIES[tableName];
	const keepPhotos = (record) => record?.photos.slice(1, 10) ?? [];
	const drafts = photoContents.map((bytes) => storePhoto(device, bytes));

	const photos = [...keepPhotos(await getRecord(device.database, existingId)), ...drafts];
	const id = await saveRecord(device.database, { ...fields, id: existingId, photos });

	const addedPhotos = photoContents.map((bytes) => Buffer.from(bytes).toString('base64'));
	model[tableName][id] = {
		...fields,
		photos: [...keepPhotos(model[tableName][id]), ...addedPhotos],
	};
}

function applySaveTreatment(state, recordIndex, fields, providerIndex) {
	const providerId = selectId(state.model.providers, providerIndex);
	return saveDentalRecord(state, 'treatments', recordIndex, { ...fields, providerId });
}

async function applySaveReferral(state, recordIndex, fields, specialistIndex, referrerIndex) {
	const specialistId = selectId(state.model.providers, specialistIndex);
	if (specialistId === null) return;
	const referringProviderId = selectId(state.model.providers, referrerIndex);
	const values = { ...fields, specialistId, referringProviderId };
	await saveDentalRecord(state, 'referrals', recordIndex, values);
}

async function applyDeleteRecord({ model, device }, tableName, recordIndex) {
	const id = selectId(model[tableName], recordIndex);
	if (id === null) return;
	await REPOSITORIES[tableName].deleteRecord(device.database, id);
	delete model[tableName][id];
}

async function applyUpdateTooth({ model, device }, number, changes) {
	await updateTooth(device.database, number, changes);
	Object.assign(model.teeth[number], changes);
}

async function applyMarkMissing({ model, device }, number, missingSince) {
	await markTeethMissing(device.database, [number], missingSince);
	model.teeth[number].isMissing = true;
	model.teeth[number].missingSince ??= missingSince;
}

async function applyBackup(state) {
	state.backup = { bytes: await createBackupBytes(state.device), model: cloneModel(state.model) };
}

async function applyRestore(state) {
	if (state.backup === null) return;
	await restoreContent(state.device, state.backup.bytes);
	state.model = cloneModel(state.backup.model);
}

// The app is killed with a form open, whose new photo has a file but no record.
async function applyRestart(state) {
	storePhoto(state.device, new Uint8Array(1));
	state.device = await restartDevice(state.device);
}

export const command = fc.oneof(
	createCommand('saveProvider', [editIndex, providerFields], applySaveProvider),
	createCommand('deleteProvider', [index], applyDeleteProvider),
	createCommand('saveTreatment', [editIndex, treatmentFields, editIndex], applySaveTreatment),
	createCommand('saveReferral', [editIndex, referralFields, index, editIndex], applySaveReferral),
	createCommand(
		'deleteRecord',
		[fc.constantFrom('treatments', 'referrals'), index],
		applyDeleteRecord,
	),
	createCommand('updateTooth', [toothNumber, toothChanges], applyUpdateTooth),
	createCommand(
		'markMissing',
		[toothNumber, fc.constantFrom(null, '2012', '2019-07-02')],
		applyMarkMissing,
	),
	createCommand('backUp', [], applyBackup),
	createCommand('restore', [], applyRestore),
	createCommand('restart', [], applyRestart),
);
