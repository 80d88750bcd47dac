import { createPhotoDataScanner } from '@/backup/photoDataScanner';
import * as fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

function scanText(text, chunkLength = Infinity) {
	const bytes = Buffer.from(text);
	const scanner = createPhotoDataScanner();
	for (let offset = 0; offset < bytes.length; offset += chunkLength) {
		scanner.scanChunk(bytes.subarray(offset, offset + chunkLength));
	}
	return {
		remainder: Buffer.from(scanner.getRemainder()).toString(),
		photoTexts: scanner.photoRanges.map(({ start, end }) => bytes.toString('utf8', start, end)),
		byteCounts: scanner.getByteCounts(),
	};
}

function parseThroughScanner(text, chunkLength) {
	const { remainder, photoTexts } = scanText(text, chunkLength);
	return JSON.parse(remainder, (key, value) =>
		key === 'dataBase64' && typeof value === 'string'
			? JSON.parse(`"${photoTexts[value]}"`)
			: value,
	);
}

function escapeCodeUnits(character) {
	return character.replace(/[^]/g, (unit) => {
		return `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
	});
}

const whitespace = fc.constantFrom('', ' ', '\r\n\t');
const chunkLength = fc.integer({ min: 1, max: 40 });
const stringText = fc
	.tuple(
		fc.oneof(
			fc.constantFrom('dataBase64', 'dataBase6', 'xdataBase64', '"dataBase64":', '0'),
			fc.string({ unit: fc.constantFrom('"', '\\', '/', '4', ':', 'A', 'é', '🦷') }),
		),
		fc.infiniteStream(fc.constantFrom(false, false, true)),
	)
	.map(([value, escapeChoices]) => {
		const characters = [...value].map((character) =>
			escapeChoices.next().value
				? escapeCodeUnits(character)
				: JSON.stringify(character).slice(1, -1),
		);
		return `"${characters.join('')}"`;
	});
const { documentText } = fc.letrec((tie) => ({
	valueText: fc.oneof(
		{ maxDepth: 4 },
		stringText,
		fc.constantFrom('null', 'true', '0', '-1.5e3'),
		fc.array(tie('valueText'), { maxLength: 4 }).map((items) => `[${items.join(',')}]`),
		tie('documentText'),
	),
	documentText: fc
		.array(
			fc
				.tuple(whitespace, stringText, whitespace, fc.constant(':'), whitespace, tie('valueText'))
				.map((tokens) => tokens.join('')),
			{ maxLength: 5 },
		)
		.map((members) => `{${members.join(',')}}`),
}));

describe('createPhotoDataScanner', () => {
	it('replaces each photo string with its index', () => {
		const result = scanText('{"photos":[{"dataBase64":"QUJD"},{"dataBase64" : "REVG"}]}');

		expect(result).toMatchObject({
			remainder: '{"photos":[{"dataBase64":"0"},{"dataBase64" : "1"}]}',
			photoTexts: ['QUJD', 'REVG'],
		});
	});

	it('keeps a string that follows the value "dataBase64"', () => {
		expect(scanText('["dataBase64","QUJD"]').remainder).toBe('["dataBase64","QUJD"]');
	});

	it('counts record bytes apart from photo data', () => {
		const { byteCounts } = scanText('[{"dataBase64":"QUJD"},{"dataBase64":"QUJDRE', 4);

		expect(byteCounts).toEqual({ recordBytes: 34, openPhotoBytes: 6 });
	});

	it('agrees with JSON.parse for any spelling and chunk length', () => {
		fc.assert(
			fc.property(documentText, chunkLength, (text, length) => {
				expect(parseThroughScanner(text, length)).toEqual(JSON.parse(text));
			}),
			PROPERTY_OPTIONS,
		);
	});

	it('leaves a remainder that JSON.parse rejects for any truncated document', () => {
		fc.assert(
			fc.property(documentText, chunkLength, fc.nat(), (text, length, position) => {
				const { remainder } = scanText(text.slice(0, position % text.length), length);

				expect(() => JSON.parse(remainder)).toThrow(SyntaxError);
			}),
			PROPERTY_OPTIONS,
		);
	});
});
