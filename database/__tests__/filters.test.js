import { getPageIds, openTestDatabase } from '@/database/__tests__/testDatabase';
import { saveProvider } from '@/database/providers';
import { listReferrals } from '@/database/referrals';
import { listPendingTreatments } from '@/database/treatmentLists';
import { addReferral, addTreatment } from '@/test/support/records';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

function searchTreatments(text, notation = 'universal') {
	return getPageIds(listPendingTreatments(database, { search: { text, notation } }));
}

describe('createListCondition for treatments', () => {
	it.each([
		['the name', 'ZIRCON', { procedureName: 'Zirconia cap' }],
		['the type label', 'root canal', { procedureType: 'root_canal' }],
		['notes', 'numb', { notes: 'Felt numb' }],
		['accented text', 'sorensen strasse', { notes: 'Sørensen, Hauptstraße' }],
		['plain text from an accented query', 'Łódź', { notes: 'Lodz' }],
		['a typographic apostrophe', "o'brien", { notes: 'O’Brien' }],
		['punctuation as typed', "O'Brien; 50% <b>", { procedureName: "O'Brien; 50% <b>" }],
		['a year in notes', '2013', { notes: 'Placed in 2013' }],
		['a small number as a whole token', 'room 3', { notes: 'Room 3' }],
		['a tooth name', 'first molar', { toothNumbers: [3] }],
		['words of a tooth name in notes', 'upper left', { notes: 'Upper gum, left side' }],
		['terms in different fields', 'crown upper 3', { procedureType: 'crown', toothNumbers: [3] }],
		['two tooth numbers', '#3, #4', { toothNumbers: [3, 4] }],
	])('finds %s', async (_, text, overrides) => {
		await addTreatment(database, { id: 'match', ...overrides });
		await addTreatment(database, { toothNumbers: [24] });

		expect(await searchTreatments(text)).toEqual(['match']);
	});

	it.each([
		['one of two terms', 'crown implant', { procedureType: 'crown' }],
		['a tooth number that contains the query', '3', { toothNumbers: [13, 30] }],
		['a number in notes that contains the query', '3', { notes: 'In 2013, for 30 days' }],
		['a name split over two teeth', 'upper right', { toothNumbers: [14, 30] }],
		['a premolar as a molar', 'molar', { toothNumbers: [4] }],
	])('does not find %s', async (_, text, overrides) => {
		await addTreatment(database, overrides);

		expect(await searchTreatments(text)).toEqual([]);
	});

	it.each(['%', '_', '*', '?', '[a-z]', '\\', "'"])('treats %s literally', async (text) => {
		await addTreatment(database, { id: 'match', notes: `a${text}b` });
		await addTreatment(database, { notes: 'acb' });

		expect(await searchTreatments(text)).toEqual(['match']);
	});

	it.each([
		['14', 'universal', 'tooth-14'],
		['#14', 'universal', 'tooth-14'],
		['14', 'fdi', 'tooth-5'],
		['UR4', 'palmer', 'tooth-5'],
	])('reads "%s" in %s notation as %s', async (text, notation, expectedId) => {
		await addTreatment(database, { id: 'tooth-5', toothNumbers: [5] });
		await addTreatment(database, { id: 'tooth-14', toothNumbers: [14] });

		expect(await searchTreatments(text, notation)).toEqual([expectedId]);
	});

	it.each([
		['lakeside', ['match']],
		['riverside', []],
	])('after a provider is renamed, finds "%s" in %j', async (text, expected) => {
		const providerId = await saveProvider(database, { name: 'Riverside' });
		await addTreatment(database, { id: 'match', providerId });
		await saveProvider(database, { id: providerId, name: 'Lakeside' });

		expect(await searchTreatments(text)).toEqual(expected);
	});

	it('forgets text that an edit removed', async () => {
		const id = await addTreatment(database, { notes: 'Numb' });
		await addTreatment(database, { id });

		expect(await searchTreatments('numb')).toEqual([]);
	});

	it('matches every treatment for a blank query', async () => {
		await addTreatment(database, { id: 'match' });

		expect(await searchTreatments('  ')).toEqual(['match']);
	});

	it('accepts a pasted query of 1,500 words', async () => {
		const text = Array.from({ length: 1500 }, (_, index) => `w${index}`).join(' ');
		await addTreatment(database, { id: 'match', notes: text });

		expect(await searchTreatments(text)).toEqual(['match']);
	});
});

describe('createListCondition for referrals', () => {
	it.each(['impacted', 'oral surgery', 'harbour', 'riverside', 'fasting', '17', 'lower left'])(
		'finds "%s"',
		async (text) => {
			await addReferral(database, {
				id: 'match',
				category: 'oral_surgery',
				reason: 'Impacted tooth',
				specialistId: await saveProvider(database, { name: 'Dr. Lee', practice: 'Harbour' }),
				referringProviderId: await saveProvider(database, { name: 'Riverside' }),
				notes: 'Arrive fasting',
				toothNumbers: [17],
			});
			await addReferral(database);
			const search = { text, notation: 'universal' };

			expect(await getPageIds(listReferrals(database, { search }))).toEqual(['match']);
		},
	);
});
