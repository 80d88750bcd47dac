import { openTestDatabase } from '@/database/__tests__/testDatabase';
import { getReferral } from '@/database/referrals';
import { countRecords, readSnapshot } from '@/database/snapshot';
import { listRestorations, listTeeth } from '@/database/teeth';
import { listPendingTreatments } from '@/database/treatmentLists';
import { getTreatment } from '@/database/treatments';
import { loadSampleData } from '@/dev/sampleData/index';
import { providerSchema, toProviderFormValues } from '@/schemas/provider';
import { referralSchema, toReferralFormValues } from '@/schemas/referral';
import { createTreatmentSchema, toTreatmentFormValues } from '@/schemas/treatment';
import { EN_US } from '@/test/support/locales';

const today = '2027-01-10';

async function loadDatabase(name) {
	const { database } = await openTestDatabase();
	const createPhoto = async () => ({ fileName: `${database.createId()}.jpg`, width: 4, height: 3 });
	await loadSampleData(database, name, { today, createPhoto });
	return database;
}

describe('loadSampleData', () => {
	it.each(['typical', 'implant', 'small', 'longest'])(
		'loads %s records that their forms accept',
		async (name) => {
			const database = await loadDatabase(name);
			const { providers, treatments, referrals } = await readSnapshot(database);
			const treatmentSchema = createTreatmentSchema({ today, locale: EN_US });

			const results = await Promise.all([
				...providers.map((provider) => providerSchema.safeParse(toProviderFormValues(provider))),
				...treatments.map(async ({ id }) =>
					treatmentSchema.safeParse(toTreatmentFormValues(await getTreatment(database, id), EN_US)),
				),
				...referrals.map(async ({ id }) =>
					referralSchema.safeParse(toReferralFormValues(await getReferral(database, id))),
				),
			]);

			expect(results.flatMap(({ error }) => error?.issues ?? [])).toEqual([]);
		},
	);

	it('dates the typical pending treatments relative to today', async () => {
		const { items } = await listPendingTreatments(await loadDatabase('typical'));

		expect(items).toMatchObject([
			{ scheduledDate: '2026-12-14', toothNumbers: [14] },
			{ scheduledDate: '2027-01-18', scheduledTime: '09:30', toothNumbers: [3] },
			{ scheduledDate: '2027-04-02', toothNumbers: [] },
			{ scheduledDate: null, toothNumbers: [20] },
		]);
	});

	it('marks the lower wisdom teeth of the typical history as missing', async () => {
		const teeth = await listTeeth(await loadDatabase('typical'));

		expect(teeth.filter(({ isMissing }) => isMissing)).toMatchObject([
			{ number: 17 },
			{ number: 32 },
		]);
	});

	it('uses every kind of restoration in the implant history', async () => {
		const { lastDates } = await listRestorations(await loadDatabase('implant'));

		expect(new Set(lastDates.map(({ procedureType }) => procedureType))).toEqual(
			new Set(['crown', 'root_canal', 'implant', 'bridge']),
		);
	});

	it.each([
		['small', 50, 5],
		['large', 5000, 500],
	])('gives %s %i treatments and %i referrals', async (name, treatments, referrals) => {
		expect(await countRecords(await loadDatabase(name))).toMatchObject({ treatments, referrals });
	});

	it('rejects an unknown name', async () => {
		await expect(loadDatabase('huge')).rejects.toThrow('received huge');
	});
});
