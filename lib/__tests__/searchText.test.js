import { normalizeSearchText, parseSearchQuery } from '@/lib/searchText';

describe('normalizeSearchText', () => {
	it.each([
		['CROWN', 'crown'],
		['São João', 'sao joao'],
		['Straße', 'strasse'],
		['SØRENSEN', 'sorensen'],
		['Łódź', 'lodz'],
		['İzmir Işık', 'izmir isik'],
		['O’Brien', "o'brien"],
		['Οδούς', 'οδουσ'],
	])('folds %s to %s', (text, expected) => {
		expect(normalizeSearchText(text)).toBe(expected);
	});
});

describe('parseSearchQuery', () => {
	it.each([
		['3', 'universal', [3]],
		['#3', 'universal', [3]],
		['#3,', 'universal', [3]],
		['14', 'fdi', [5]],
		['UR6', 'palmer', [3]],
		['ur6', 'fdi', [3]],
		['3', 'fdi', []],
		['33', 'universal', []],
		['canine', 'universal', [6, 11, 22, 27]],
		['mol', 'universal', [1, 2, 3, 14, 15, 16, 17, 18, 19, 30, 31, 32]],
	])('reads "%s" in %s notation as teeth %j', (text, notation, expected) => {
		expect(parseSearchQuery(text, notation)[0].toothNumbers).toEqual(expected);
	});

	it.each(['', '  ', '#'])('finds no term in "%s"', (text) => {
		expect(parseSearchQuery(text, 'universal')).toEqual([]);
	});
});
