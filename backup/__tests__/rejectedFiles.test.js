import { MAX_BACKUP_PHOTO_BYTES, MAX_BACKUP_RECORD_BYTES } from '@/constants/backup';
import {
	launchDevice,
	launchDeviceWithSample,
	listCacheFiles,
	prepareContent,
	readAllData,
	readFixture,
	readSpecDocument,
	restoreContent,
} from '@/test/support/device';
import * as fc from 'fast-check';

const TITLE = 'This file is not a valid backup';
const UNKNOWN_ID = '99999999-0000-4000-8000-000000000000';
const SPEC_BYTES = readFixture('spec-fields-only.dentalbackup');
const SPEC_TEXT = JSON.stringify(readSpecDocument());
const PHOTO_TEXT = readSpecDocument().photos[1].dataBase64;

async function expectRejection(content, detail) {
	await expect(prepareContent(await launchDevice(), content)).rejects.toMatchObject({
		title: TITLE,
		detail: expect.stringContaining(detail),
	});
}

function changeRecord(tableName, index, changes) {
	return readSpecDocument((document) => Object.assign(document[tableName][index], changes));
}

describe('a file that is not a whole backup', () => {
	it.each([
		['no bytes', '', 'The file is empty'],
		['other JSON', '{"name":"package"}', 'another kind of file'],
		['a JSON array', '[{"format":"dental-backup"}]', 'another kind of file'],
		['a JPEG', Buffer.from(PHOTO_TEXT, 'base64'), 'another kind of file'],
		['UTF-16 text', Buffer.from(`\ufeff${SPEC_TEXT}`, 'utf16le'), 'not saved as UTF-8'],
		['Latin-1 text', Buffer.from(SPEC_TEXT, 'latin1'), 'not saved as UTF-8'],
		['a cut inside a photo', SPEC_TEXT.slice(0, -100), 'The file is incomplete'],
		['a cut between values', SPEC_TEXT.slice(0, -1), 'The file is incomplete'],
		['a syntax error', SPEC_TEXT.replace('"teeth":', '"teeth"'), 'The file is damaged'],
	])('is refused with its cause: %s', (_name, content, detail) => expectRejection(content, detail));

	it.each([
		[{ format: 'other-backup' }, 'another kind of file'],
		[{ schemaVersion: 2, treatments: 'new shape' }, 'made by a newer version'],
		[{ schemaVersion: '1' }, 'Its version number is missing or not valid.'],
		[{ createdAt: 'yesterday' }, 'Its creation time is missing or not valid.'],
		[{ treatmentTeeth: undefined }, 'Its list of treatment teeth is missing.'],
		[{ providers: [null] }, 'Provider 1 is damaged.'],
	])('is refused for the top-level fields %j', (changes, detail) =>
		expectRejection({ ...readSpecDocument(), ...changes }, detail),
	);

	it('is refused at every length short of the whole', async () => {
		const device = await launchDevice();

		await fc.assert(
			fc.asyncProperty(fc.nat(SPEC_BYTES.lastIndexOf(0x7d)), async (length) => {
				await expect(prepareContent(device, SPEC_BYTES.slice(0, length))).rejects.toMatchObject({
					title: TITLE,
				});
			}),
			{ seed: 20270110 },
		);
	});

	it('changes no data and leaves no staged file', async () => {
		const device = await launchDeviceWithSample();
		const expectedData = await readAllData(device);
		const document = changeRecord('photos', 1, { dataBase64: 'QUJD' });

		await expect(restoreContent(device, document)).rejects.toMatchObject({ title: TITLE });
		expect(await readAllData(device)).toEqual(expectedData);
		expect(listCacheFiles(device)).toEqual([]);
	});
});

describe('a backup with an invalid record', () => {
	it.each([
		['teeth', { number: 33 }, 'Tooth entry 1 has a missing or invalid number.'],
		['providers', { name: '  ' }, 'Provider 1 has a missing or invalid name.'],
		['treatments', { procedureName: 'x'.repeat(121) }, 'invalid procedure name.'],
		['treatments', { status: 'done' }, 'Treatment 1 has a missing or invalid status.'],
		['treatments', { completedDate: null }, 'invalid completed date.'],
		['treatments', { scheduledDate: '2026-02-30' }, 'invalid scheduled date.'],
		['treatments', { scheduledDate: null, scheduledTime: '09:30' }, 'invalid scheduled date.'],
		['treatments', { cost: -5 }, 'invalid cost.'],
		['treatments', { cost: 12.345 }, 'invalid cost.'],
		['treatments', { cost: 10, reimbursedAmount: 10.01 }, 'invalid reimbursed amount.'],
		['treatments', { currencyCode: 'euro' }, 'invalid currency code.'],
		['treatments', { providerId: UNKNOWN_ID }, 'Treatment 1 refers to a missing provider.'],
		['treatmentTeeth', { treatmentId: UNKNOWN_ID }, 'refers to a missing treatment.'],
		['referrals', { specialistId: null }, 'Referral 1 has a missing or invalid specialist.'],
		['referrals', { specialistId: UNKNOWN_ID }, 'Referral 1 refers to a missing provider.'],
		['referrals', { referringProviderId: UNKNOWN_ID }, 'Referral 1 refers to a missing provider.'],
		['referrals', { appointmentAt: '2026-10-01T09:00' }, 'invalid appointment time.'],
		['referrals', { appointmentAt: '2026-11-31T09:00' }, 'invalid appointment time.'],
		['referralTeeth', { referralId: UNKNOWN_ID }, 'refers to a missing referral.'],
		['photos', { referralId: UNKNOWN_ID }, 'Photo 1 refers to a missing referral.'],
		['photos', { referralId: null }, 'Photo 1 has a missing or invalid referral.'],
		['photos', { treatmentId: UNKNOWN_ID }, 'Photo 1 has a missing or invalid referral.'],
		['photos', { dataBase64: 1 }, 'Photo 1 has a missing or invalid image.'],
	])('is refused for %s with %j', (tableName, changes, detail) =>
		expectRejection(changeRecord(tableName, 0, changes), detail),
	);

	it.each([
		['teeth', 'Tooth entry 33'],
		['providers', 'Provider 4'],
		['treatmentTeeth', 'Treatment tooth 4'],
		['photos', 'Photo 3'],
	])('is refused for a duplicate in %s', (tableName, label) => {
		const document = readSpecDocument((draft) => draft[tableName].push(draft[tableName][0]));

		return expectRejection(document, `${label} repeats an earlier one.`);
	});

	it('is refused for 21 photos on one referral', () => {
		const document = readSpecDocument();
		const [photo] = document.photos;
		document.photos = Array.from({ length: 21 }, (_, index) => ({ ...photo, id: `id-${index}` }));

		return expectRejection(document, 'Referral 1 has more than 20 photos.');
	});

	it('either restores or is refused before the commit, whatever a field holds', async () => {
		const device = await launchDevice();
		const fieldPaths = Object.entries(readSpecDocument())
			.filter(([, value]) => Array.isArray(value))
			.flatMap(([tableName, [record]]) => Object.keys(record).map((key) => [tableName, key]));
		const values = [null, undefined, '', ' ', 'text', 0, -1, 1.5, 1e300, true, [], {}];

		for (const [tableName, key] of fieldPaths) {
			for (const value of values) {
				const outcome = await restoreContent(device, changeRecord(tableName, 0, { [key]: value }))
					.then(() => 'restored')
					.catch((error) => error.title);

				expect([key, value, outcome]).toEqual([
					key,
					value,
					expect.stringMatching(/restored|valid/),
				]);
			}
		}
	});
});

describe('a backup with a damaged photo', () => {
	it.each([
		['empty', ''],
		['not a JPEG', btoa('plain text')],
		['truncated', PHOTO_TEXT.slice(0, 4000)],
		['one character short', PHOTO_TEXT.slice(0, 100) + PHOTO_TEXT.slice(101)],
		['partly not base64', `${PHOTO_TEXT.slice(0, 100)}****${PHOTO_TEXT.slice(104)}`],
		['undecodable', `${PHOTO_TEXT.slice(0, 100)}*=*A${PHOTO_TEXT.slice(104)}`],
	])('is refused when the data is %s', (_name, dataBase64) =>
		expectRejection(changeRecord('photos', 1, { dataBase64 }), 'Photo 2 is damaged.'),
	);

	it('is refused for bytes that are not text', () => {
		const bytes = SPEC_BYTES.slice().fill(0xff, -200, -196);

		return expectRejection(bytes, 'Photo 2 is damaged.');
	});

	it('is refused for an invalid escape', () =>
		expectRejection(SPEC_TEXT.replace(PHOTO_TEXT, `\\x${PHOTO_TEXT}`), 'Photo 2 is damaged.'));
});

describe('a file past a limit', () => {
	it('is refused for its records', () =>
		expectRejection(`{"notes":"${'x'.repeat(MAX_BACKUP_RECORD_BYTES)}"}`, 'more than 50 MB'));

	it('is refused for one photo', () => {
		const dataBase64 = Buffer.alloc(MAX_BACKUP_PHOTO_BYTES + 1).toString('base64');

		return expectRejection(changeRecord('photos', 0, { dataBase64 }), 'larger than 20 MB');
	});

	it('is refused for photo data that does not end', () =>
		expectRejection(`{"dataBase64":"${'A'.repeat(3 * MAX_BACKUP_PHOTO_BYTES)}`, 'larger than 20'));
});
