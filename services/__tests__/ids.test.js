import { createIdsService } from '@/services/ids';
import { randomUUID } from 'expo-crypto';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

describe('createId', () => {
	it('returns a new UUID from each call', () => {
		randomUUID.mockReturnValueOnce('first-uuid').mockReturnValueOnce('second-uuid');
		const ids = createIdsService();

		expect([ids.createId(), ids.createId()]).toEqual(['first-uuid', 'second-uuid']);
	});
});
