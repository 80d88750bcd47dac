import { TOOTH_NUMBERS } from '@/constants/teeth';
import { formatToothNumber, getToothName } from '@/lib/toothNotation';

// Each term adds SQL, and SQLite limits the depth of an expression.
const MAX_TERM_COUNT = 24;

// Characters that Unicode decomposition does not reduce to what a plain keyboard types.
const REPLACEMENTS = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ð: 'd',
	þ: 'th',
	ı: 'i',
	ς: 'σ',
	'‘': "'",
	'’': "'",
	ʼ: "'",
	'“': '"',
	'”': '"',
	'„': '"',
	'–': '-',
	'—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const TOOTH_LABEL = /^#?(\d{1,2}|[ul][rl][1-8]),?$/;

/**
 * Folds case, accents and typographic punctuation. The database stores the result, so a change
 * here needs a migration that rewrites the search_text columns.
 * @param {string} text
 * @returns {string} For "São João’s": "sao joao's".
 */
export function normalizeSearchText(text) {
	// normalize() is a native call on Hermes, and a restore normalizes every record.
	if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(COMBINING_MARKS, '')
		.replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

function findTeethByLabel(label, notation) {
	// A Palmer label cannot be mistaken for another notation's, so it is always recognized.
	const labelNotation = /^\d/.test(label) ? notation : 'palmer';
	return TOOTH_NUMBERS.filter(
		(toothNumber) => formatToothNumber(toothNumber, labelNotation).toLowerCase() === label,
	);
}

// A word prefix, not a substring: "molar" must not match "premolar".
function findTeethByName(wordPrefix) {
	return TOOTH_NUMBERS.filter((toothNumber) =>
		` ${getToothName(toothNumber).toLowerCase()}`.includes(` ${wordPrefix}`),
	);
}

function parseTerm(text, notation) {
	const label = TOOTH_LABEL.exec(text)?.[1];
	if (label) return { kind: 'label', text: label, toothNumbers: findTeethByLabel(label, notation) };
	return { kind: 'word', text, toothNumbers: findTeethByName(text) };
}

/**
 * Splits a query into normalized terms, each with the teeth that it denotes.
 * @param {string} text
 * @param {'universal' | 'fdi' | 'palmer'} notation The notation of numbers in `text`.
 * @returns {{ kind: 'label' | 'word', text: string, toothNumbers: number[] }[]} A `label` has the
 * form of a tooth number ("3", "#3", "UR6"). A lone "#" is an unfinished label and is dropped.
 */
export function parseSearchQuery(text, notation) {
	return [...new Set(normalizeSearchText(text).split(/\s+/))]
		.filter((term) => term !== '' && term !== '#')
		.slice(0, MAX_TERM_COUNT)
		.map((term) => parseTerm(term, notation));
}
