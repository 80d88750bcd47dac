import { openTestDatabase } from '@/database/__tests__/testDatabase';
import { deleteProvider, getProvider, listProviders, saveProvider } from '@/database/providers';
import { addReferral, addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

describe('listProviders', () => {
	it('sorts by name, ignoring case and accents', async () => {
		for (const name of ['Zeta', 'Fox Dental', 'Émile', 'adams']) {
			await saveProvider(database, { name });
		}
		await saveProvider(database, { name: 'Fox', practice: 'West End' });

		const names = (await listProviders(database)).map(({ name }) => name);

		expect(names).toEqual(['adams', 'Émile', 'Fox', 'Fox Dental', 'Zeta']);
	});
});

describe('getProvider', () => {
	it('counts each treatment and referral once', async () => {
		const id = await saveProvider(database, { name: 'Riverside' });
		await addTreatment(database, { providerId: id, toothNumbers: [3, 4] });
		await addReferral(database, { specialistId: id });
		await addReferral(database, { referringProviderId: id });
		await addReferral(database, { specialistId: id, referringProviderId: id });

		expect((await getProvider(database, id)).usageCount).toBe(4);
	});
});

describe('saveProvider', () => {
	it('updates the provider with the given id', async () => {
		const id = await saveProvider(database, { name: 'Riverside', phone: '555 0142' });

		await saveProvider(database, { id, name: 'Lakeside', phone: null });

		expect(await listProviders(database)).toMatchObject([{ id, name: 'Lakeside', phone: null }]);
	});
});

describe('deleteProvider', () => {
	it('deletes an unused provider', async () => {
		const id = await saveProvider(database, { name: 'Riverside' });

		await deleteProvider(database, id);

		expect(await getProvider(database, id)).toBeNull();
	});

	it('rejects a provider that is in use', async () => {
		const id = await saveProvider(database, { name: 'Riverside' });
		await addTreatment(database, { providerId: id, status: 'cancelled' });

		await expect(deleteProvider(database, id)).rejects.toMatchObject({
			code: 'PROVIDER_IN_USE',
			usageCount: 1,
		});
	});
});
