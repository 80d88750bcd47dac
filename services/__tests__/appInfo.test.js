import { createAppInfoService } from '@/services/appInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

describe('version', () => {
	it('comes from the app config embedded in the build', () => {
		expect(createAppInfoService().version).toBe('2.3.4');
	});
});
