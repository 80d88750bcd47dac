// Users hold files like these, so every later version must open them. Never edit the fixtures.
import { openDatabase } from '@/database/openDatabase';
import { getSettings } from '@/database/settings';
import { countRecords, readSnapshot } from '@/database/snapshot';
import { listTreatmentHistory } from '@/database/treatmentLists';
import { createFakeServices } from '@/test/fakes';
import { createFakeDatabase } from '@/test/fakes/database';
import {
	launchDevice,
	parseJsonBytes,
	readFixture,
	readRestoredData,
	readSpecDocument,
	restoreContent,
} from '@/test/support/device';

const VERSION_1_RECORDS = parseJsonBytes(readFixture('version-1.records.json'));

describe('the version 1 database', () => {
	let database;

	beforeEach(async () => {
		const service = createFakeDatabase({ initialBytes: readFixture('version-1.sqlite') });
		database = await openDatabase(createFakeServices({ database: service }));
	});

	it('keeps every record', async () => {
		expect(await readSnapshot(database)).toMatchObject(VERSION_1_RECORDS);
	});

	it('keeps the settings', async () => {
		expect(await getSettings(database)).toMatchObject({
			lockEnabled: true,
			appearance: 'dark',
			toothNotation: 'fdi',
			lastBackupAt: '2027-01-10T12:00:00.000Z',
		});
	});

	it('migrates to the schema of a new installation', async () => {
		const readSchema = (connection) =>
			connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
		const newDevice = await launchDevice();

		expect(await database.read(readSchema)).toEqual(await newDevice.database.read(readSchema));
	});

	it('can be searched', async () => {
		const search = { text: 'root canal', notation: 'universal' };

		const { items } = await listTreatmentHistory(database, { search, offset: 0 });

		expect(items.map(({ procedureType }) => procedureType)).toContain('root_canal');
	});
});

describe('the version 1 backup', () => {
	it('restores every record and photo', async () => {
		const bytes = readFixture('version-1.dentalbackup');
		const photoEntries = parseJsonBytes(bytes).photos;
		const photos = VERSION_1_RECORDS.photos.map(({ fileName: _fileName, ...fields }, index) => ({
			...fields,
			dataBase64: photoEntries[index].dataBase64,
		}));

		expect(await readRestoredData(bytes)).toMatchObject({ ...VERSION_1_RECORDS, photos });
	});
});

describe('the backup without optional extensions', () => {
	const bytes = readFixture('spec-fields-only.dentalbackup');

	it('restores with the expected counts', async () => {
		const device = await launchDevice();

		await restoreContent(device, bytes);

		expect(await countRecords(device.database)).toEqual({
			providers: 3,
			treatments: 5,
			referrals: 2,
			photos: 2,
		});
	});

	it('restores every field and photo', async () => {
		const expectedData = readSpecDocument((document) => {
			['format', 'schemaVersion', 'createdAt'].forEach((key) => delete document[key]);
			document.photos.forEach((photo) => delete photo.fileName);
			[115010, 1999, 0, null, null].forEach((costCents, index) => {
				delete document.treatments[index].cost;
				document.treatments[index].costCents = costCents;
			});
		});

		expect(await readRestoredData(bytes)).toMatchObject(expectedData);
	});
});
