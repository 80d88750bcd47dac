import { getSettings, updateSettings } from '@/database/settings';
import { createFakeLocale } from '@/test/fakes/locale';
import {
	chooseOption,
	getControl,
	pressControl,
	runExternalEvent,
} from '@/test/support/interactions';
import { addTreatment } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { getSummaryText } from '@/test/support/summaryText';
import { screen } from 'expo-router/testing-library';

async function prepareData(database) {
	await updateSettings(database, { toothNotation: 'fdi' });
	await addTreatment(database, { toothNumbers: [3], costCents: 8640, notes: 'Shade A2' });
}

function renderSummary(options) {
	return renderApp({ url: '/summary', prepareData, ...options });
}

async function shareSummaryText({ sharing }) {
	await pressControl('Share PDF');
	return getSummaryText(Buffer.from(sharing.sharedFiles.at(-1).bytes).toString());
}

/** Holds the next PDF until the returned function is called. */
function suspendPrinter({ printer }) {
	const { createPdf } = printer;
	let resumePrinter;
	const resumed = new Promise((resolve) => {
		resumePrinter = resolve;
	});
	printer.createPdf = (document) => resumed.then(() => createPdf(document));
	return resumePrinter;
}

it('shares a dated PDF from the temporary share directory', async () => {
	const { services } = await renderSummary({ url: '/' });

	await pressControl('Summary for a dentist');
	await pressControl('Share PDF');

	expect(services.sharing.sharedFiles).toMatchObject([
		{
			uri: expect.stringMatching(/^file:\/\/\/cache\/share\/.+\/Dental-summary-2027-01-10\.pdf$/),
			mimeType: 'application/pdf',
		},
	]);
});

it.each([
	['en-US', { width: 612, height: 792 }],
	['de-DE', { width: 595, height: 842 }],
])('prints on the paper of %s', async (languageTag, expectedSize) => {
	const { services } = await renderSummary({
		overrides: { locale: createFakeLocale(languageTag) },
	});

	await pressControl('Share PDF');

	expect(services.printer.documents).toMatchObject([expectedSize]);
});

it("starts with the setting's notation, and without notes or costs", async () => {
	const { services } = await renderSummary();

	expect(await shareSummaryText(services)).toContain('No date yet 16 Filling History by tooth');
});

it('uses another notation without changing the setting', async () => {
	const { services, database } = await renderSummary();

	await chooseOption('Palmer');

	expect(await shareSummaryText(services)).toContain('No date yet UR6 Filling');
	expect((await getSettings(database)).toothNotation).toBe('fdi');
});

it.each([
	['Notes', 'Filling Shade A2 History'],
	['Costs', 'Filling $86.40 History'],
])('includes only what the %s switch adds', async (switchName, expectedText) => {
	const { services } = await renderSummary();

	await pressControl(new RegExp(`^${switchName}`), 'switch');

	expect(await shareSummaryText(services)).toContain(expectedText);
});

it('leaves a shared file unchanged when a second summary includes more', async () => {
	const { services } = await renderSummary();
	await pressControl('Share PDF');
	const [{ uri, bytes }] = services.sharing.sharedFiles;

	await pressControl(/^Notes/, 'switch');

	expect(await shareSummaryText(services)).toContain('Shade A2');
	expect(services.files.getFileBytes(uri)).toBe(bytes);
});

it('disables the button while it makes the PDF', async () => {
	const { services } = await renderSummary();
	suspendPrinter(services);

	await pressControl('Share PDF');

	expect(getControl('Making the PDF…')).toBeDisabled();
});

it('opens no share sheet after the user has left the screen', async () => {
	const { services } = await renderSummary({ url: '/' });
	const resumePrinter = suspendPrinter(services);
	await pressControl('Summary for a dentist');
	await pressControl('Share PDF');

	await pressControl('Back');
	await runExternalEvent(resumePrinter);

	expect(services.printer.documents).toHaveLength(1);
	expect(services.sharing.sharedFiles).toEqual([]);
});

it('opens no share sheet above the lock screen', async () => {
	const { services } = await renderSummary({
		prepareData: (database) => updateSettings(database, { lockEnabled: true }),
	});
	const resumePrinter = suspendPrinter(services);
	await pressControl('Share PDF');

	services.biometrics.setOutcome('cancelled');
	await runExternalEvent(() => services.appState.setState('background'));
	services.clock.advance(61_000);
	await runExternalEvent(() => services.appState.setState('active'));
	await runExternalEvent(resumePrinter);

	expect(services.printer.documents).toHaveLength(1);
	expect(services.sharing.sharedFiles).toEqual([]);
});

it.each([
	['printer', /^Could not make the PDF/],
	['sharing', /^Could not share the PDF/],
])('reports a failure of the %s service', async (serviceName, expectedMessage) => {
	const { services } = await renderSummary();
	services[serviceName].setOutcome('rejected');

	await pressControl('Share PDF');

	expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('clears the failure when a second attempt succeeds', async () => {
	const { services } = await renderSummary();
	services.sharing.setOutcome('rejected');
	await pressControl('Share PDF');

	services.sharing.setOutcome('closed');
	await pressControl('Share PDF');

	expect(services.sharing.sharedFiles).toHaveLength(1);
	expect(screen.queryByText(/^Could not/)).toBeNull();
});
