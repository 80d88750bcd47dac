import { createDatabaseService } from '@/services/database';
import { openDatabaseAsync } from 'expo-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('open', () => {
	it('opens an unshared connection in the default directory', async () => {
		await createDatabaseService().open();

		expect(openDatabaseAsync).toHaveBeenLastCalledWith('dentary.db', { useNewConnection: true });
	});

	it('returns the connection', async () => {
		const connection = { databasePath: '/SQLite/dentary.db' };
		openDatabaseAsync.mockResolvedValueOnce(connection);

		await expect(createDatabaseService().open()).resolves.toBe(connection);
	});

	it('rejects when the file cannot be opened', async () => {
		openDatabaseAsync.mockRejectedValueOnce(new Error('Could not open database'));

		await expect(createDatabaseService().open()).rejects.toThrow('Could not open database');
	});
});
