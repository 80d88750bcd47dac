import { openTestDatabase } from '@/database/__tests__/testDatabase';
import { SCHEMA_VERSION } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { countRecords } from '@/database/snapshot';
import { listTeeth } from '@/database/teeth';
import { getTreatment } from '@/database/treatments';
import { createFakeDatabase } from '@/test/fakes/database';
import { addTreatment } from '@/test/support/records';

describe('openDatabase', () => {
	it('creates no records but the teeth', async () => {
		const { database } = await openTestDatabase();

		expect(await countRecords(database)).toEqual({
			providers: 0,
			treatments: 0,
			referrals: 0,
			photos: 0,
		});
	});

	it('keeps the records across a restart', async () => {
		const { database, services } = await openTestDatabase();
		const id = await addTreatment(database, { procedureName: 'Crown' });
		await database.close();

		const treatment = await getTreatment(await openDatabase(services), id);

		expect(treatment.procedureName).toBe('Crown');
	});

	it('enforces foreign keys', async () => {
		const { database } = await openTestDatabase();

		await expect(addTreatment(database, { toothNumbers: [33] })).rejects.toThrow('FOREIGN KEY');
	});

	it('migrates at the next launch after a migration failed to commit', async () => {
		const databaseService = createFakeDatabase();
		databaseService.failNextWrite();
		await expect(openTestDatabase(databaseService)).rejects.toThrow('disk is full');

		const { database } = await openTestDatabase(databaseService);

		expect(await listTeeth(database)).toHaveLength(32);
	});

	it('rejects a newer database without changing it', async () => {
		const { database, services } = await openTestDatabase();
		await database.write((connection) =>
			connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
		);
		await database.close();
		const bytes = Buffer.from(services.database.exportBytes());

		await expect(openDatabase(services)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });

		expect(bytes.equals(services.database.exportBytes())).toBe(true);
	});

	it('rejects a file that is not a database', async () => {
		const databaseService = createFakeDatabase({ initialBytes: new Uint8Array(4096).fill(7) });

		await expect(openTestDatabase(databaseService)).rejects.toThrow('not a database');
	});

	it('rejects when the file cannot be opened', async () => {
		const databaseService = createFakeDatabase();
		databaseService.setOpenFailure(true);

		await expect(openTestDatabase(databaseService)).rejects.toThrow('unable to open');
	});
});
