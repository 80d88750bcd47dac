import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { getPageIds, openTestDatabase, START_TIME } from '@/database/__tests__/testDatabase';
import { saveProvider } from '@/database/providers';
import {
	countReferralsByCategory,
	deleteReferral,
	getReferral,
	listReferrals,
} from '@/database/referrals';
import { readSnapshot } from '@/database/snapshot';
import { addReferral } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

describe('saveReferral', () => {
	it('stores every field', async () => {
		const fields = {
			category: 'endodontics',
			specialistId: await saveProvider(database, { name: 'Northgate' }),
			referringProviderId: await saveProvider(database, { name: 'Riverside' }),
			reason: 'Pain on cold',
			referralDate: '2025-01-01',
			appointmentAt: '2025-01-01T09:00',
			status: 'attended',
			notes: 'Bring X-rays',
			toothNumbers: [2, 3],
		};

		const id = await addReferral(database, fields);

		expect(await getReferral(database, id)).toEqual({
			...fields,
			id,
			specialistName: 'Northgate',
			referringProviderName: 'Riverside',
			photoCount: 0,
			photos: [],
			createdAt: START_TIME,
			updatedAt: START_TIME,
		});
	});

	it.each([
		['an unknown category', { category: 'radiology' }],
		['a specialist that no longer exists', { specialistId: 'deleted' }],
	])('rejects %s', async (_, overrides) => {
		await expect(addReferral(database, overrides)).rejects.toThrow('constraint failed');
	});
});

describe('deleteReferral', () => {
	it('removes the referral and its tooth links', async () => {
		const id = await addReferral(database, { toothNumbers: [3] });

		await deleteReferral(database, id);

		expect(await readSnapshot(database)).toMatchObject({ referrals: [], referralTeeth: [] });
	});
});

describe('listReferrals', () => {
	it('sorts the categories as the sections are ordered', async () => {
		const categories = Object.keys(REFERRAL_CATEGORY_LABELS);
		for (const category of [...categories].sort()) {
			await addReferral(database, { id: category, category });
		}

		expect(await getPageIds(listReferrals(database))).toEqual(categories);
	});

	it('sorts a category newest first', async () => {
		for (const date of ['2026-01-01', '2027-01-01', '2025-01-01']) {
			await addReferral(database, { id: date, referralDate: date });
		}

		expect(await getPageIds(listReferrals(database))).toEqual([
			'2027-01-01',
			'2026-01-01',
			'2025-01-01',
		]);
	});

	it('filters by tooth', async () => {
		await addReferral(database, { id: 'match', toothNumbers: [3] });
		await addReferral(database, { toothNumbers: [4] });

		expect(await getPageIds(listReferrals(database, { toothNumber: 3 }))).toEqual(['match']);
	});
});

describe('countReferralsByCategory', () => {
	beforeEach(async () => {
		await addReferral(database, { category: 'endodontics', reason: 'Abscess' });
		await addReferral(database, { category: 'endodontics' });
		await addReferral(database, { category: 'pediatric' });
	});

	it('omits empty categories', async () => {
		expect(await countReferralsByCategory(database)).toEqual({ endodontics: 2, pediatric: 1 });
	});

	it('counts only the matches of a search', async () => {
		const search = { text: 'abscess', notation: 'universal' };

		expect(await countReferralsByCategory(database, { search })).toEqual({ endodontics: 1 });
	});
});
