import { createDeviceServices } from '@/services/index';
import { createFakeServices } from '@/test/fakes/index';

// These modules need their native counterpart as soon as they are imported.
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const deviceServices = createDeviceServices();
const fakeServices = createFakeServices();

describe('createDeviceServices', () => {
	it('provides the same services as createFakeServices', () => {
		expect(Object.keys(deviceServices).sort()).toEqual(Object.keys(fakeServices).sort());
	});

	it.each(Object.keys(deviceServices))('has no member of %s that the fake lacks', (name) => {
		expect(Object.keys(fakeServices[name])).toEqual(
			expect.arrayContaining(Object.keys(deviceServices[name])),
		);
	});
});
