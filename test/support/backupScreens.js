import { enterText, pressControl, runExternalEvent } from '@/test/support/interactions';
import { addReferral, addTreatment, createPhotos } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

/** Stores one treatment, and one referral with a specialist and two photos. */
async function addRecords(database, services) {
	await addTreatment(database, { procedureName: 'Night guard', toothNumbers: [8] });
	await addReferral(database, { photos: await createPhotos(services, 2) });
}

/** Takes renderApp's options, and opens Settings over the records of addRecords. */
export function renderSettings(options) {
	return renderApp({ url: '/settings', prepareData: addRecords, ...options });
}

export async function chooseBackupFile({ documentPicker }, content) {
	documentPicker.setNextFile(content);
	await pressControl('Restore from file');
}

export async function confirmRestore() {
	await enterText('Type RESTORE to confirm', 'RESTORE');
	await pressControl('Restore backup');
}

export async function confirmErase() {
	await enterText('Type ERASE to confirm', 'ERASE');
	await pressControl('Erase everything');
}

/** Holds the next call of a service's method. Returns the function that lets it proceed. */
export function pauseNextCall(service, methodName) {
	const method = service[methodName];
	let resumeCall;
	const resumed = new Promise((resolve) => {
		resumeCall = resolve;
	});
	jest
		.spyOn(service, methodName)
		.mockImplementationOnce((...parameters) => resumed.then(() => method(...parameters)));
	return () => runExternalEvent(resumeCall);
}
