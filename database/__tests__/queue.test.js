import { openTestDatabase } from '@/database/__tests__/testDatabase';

let database;

beforeEach(async () => {
	({ database } = await openTestDatabase());
});

function writeNote(connection, note) {
	return connection.runAsync('UPDATE teeth SET note = ? WHERE number = 1', [note]);
}

async function readNote() {
	const row = await database.read((connection) =>
		connection.getFirstAsync('SELECT note FROM teeth WHERE number = 1', []),
	);
	return row.note;
}

function startFailingWrite() {
	return database
		.write(async (connection) => {
			await writeNote(connection, 'uncommitted');
			await new Promise((resolve) => setTimeout(resolve));
			throw new Error('task failed');
		})
		.catch((error) => error);
}

describe('createQueue', () => {
	it('rolls back a task that throws', async () => {
		await startFailingWrite();

		expect(await readNote()).toBeNull();
	});

	it('hides an open transaction from a concurrent read', async () => {
		const [, note] = await Promise.all([startFailingWrite(), readNote()]);

		expect(note).toBeNull();
	});

	it('commits a write that was queued behind a failing one', async () => {
		await Promise.all([
			startFailingWrite(),
			database.write((connection) => writeNote(connection, 'committed')),
		]);

		expect(await readNote()).toBe('committed');
	});

	it("rejects with the task's error when SQLite has already rolled back", async () => {
		const write = database.write(async (connection) => {
			await connection.execAsync('ROLLBACK');
			throw new Error('disk I/O error');
		});

		await expect(write).rejects.toThrow('disk I/O error');
	});

	it('finishes the queued tasks before it closes', async () => {
		const write = database.write((connection) => writeNote(connection, 'committed'));
		await database.close();

		await expect(write).resolves.toMatchObject({ changes: 1 });
	});
});
