import { saveProvider } from '@/database/providers';
import { saveReferral } from '@/database/referrals';
import { updateTooth } from '@/database/teeth';
import { saveTreatment } from '@/database/treatments';
import { createFakeFiles } from '@/test/fakes/files';
import { createFakeLocale } from '@/test/fakes/locale';
import {
	createBackupBytes,
	createJpegBytes,
	launchDevice,
	launchDeviceWithSample,
	readAllData,
	readRestoredData,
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

const history = fc.record({
	teeth: fc.array(fc.tuple(toothNumber, toothChanges), { maxLength: 4 }),
	providers: fc.array(providerFields, { minLength: 1, maxLength: 3 }),
	treatments: fc.array(treatmentFields, { maxLength: 5 }),
	referrals: fc.array(referralFields, { maxLength: 4 }),
});

async function launchDeviceWithHistory({ teeth = [], providers = [], treatments, referrals = [] }) {
	const device = await launchDevice();
	const { database } = device;
	const addPhotos = (fields) => ({
		...fields,
		photos: fields.photoContents.map((bytes) => storePhoto(device, bytes)),
	});

	const providerIds = await Promise.all(providers.map((fields) => saveProvider(database, fields)));
	await Promise.all([
		...teeth.map(([number, changes]) => updateTooth(database, number, changes)),
		...treatments.map((fields, index) =>
			saveTreatment(database, { ...addPhotos(fields), providerId: providerIds[index] }),
		),
		...referrals.map((fields, index) =>
			saveReferral(database, {
				...addPhotos(fields),
				specialistId: providerIds[0],
				referringProviderId: providerIds[index],
			}),
		),
	]);
	return device;
}

async function expectRoundTrip(device, destinationServices) {
	const restoredData = await readRestoredData(await createBackupBytes(device), destinationServices);

	expect(restoredData).toEqual(await readAllData(device));
}

describe('a backup that the app wrote', () => {
	it('restores arbitrary records and photos in another region', async () => {
		await fc.assert(
			fc.asyncProperty(history, async (records) => {
				const locale = createFakeLocale('en-GB');
				await expectRoundTrip(await launchDeviceWithHistory(records), { locale });
			}),
			{ seed: 20270110, numRuns: 100 },
		);
	});

	it('restores a new installation', async () => {
		await expectRoundTrip(await launchDevice());
	});

	it.each(['typical', 'implant', 'longest', 'large'])('restores the %s history', async (name) => {
		await expectRoundTrip(await launchDeviceWithSample(name));
	});

	it('restores every photo under a different document directory', async () => {
		const files = createFakeFiles({ documentDirectory: 'file:///other-container/Documents/' });

		await expectRoundTrip(await launchDeviceWithSample(), { files });
	});

	it('restores a photo that spans several read chunks', async () => {
		const [treatment] = fc.sample(treatmentFields, { seed: 1, numRuns: 1 });
		const content = Uint8Array.from({ length: 750_000 }, (_, index) => index % 251);
		const treatments = [{ ...treatment, photoContents: [createJpegBytes(content)] }];

		await expectRoundTrip(await launchDeviceWithHistory({ treatments }));
	});
});
