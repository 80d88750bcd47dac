import { createBiometricsService } from '@/services/biometrics';
import * as LocalAuthentication from 'expo-local-authentication';

jest.mock('expo-local-authentication', () => ({
	...jest.requireActual('expo-local-authentication'),
	authenticateAsync: jest.fn(),
	getEnrolledLevelAsync: jest.fn(),
	hasHardwareAsync: jest.fn(),
	isEnrolledAsync: jest.fn(),
	supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const { BIOMETRIC_STRONG, NONE, SECRET } = LocalAuthentication.SecurityLevel;
const PROMPT = { promptMessage: 'Unlock Dentary' };
const biometrics = createBiometricsService();

function mockDevice({
	hasHardware = true,
	isEnrolled = true,
	securityLevel = BIOMETRIC_STRONG,
	types = [FACIAL_RECOGNITION],
} = {}) {
	LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
	LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
	LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(securityLevel);
	LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);
}

describe('getCapability', () => {
	it('reports enrolled face unlock', async () => {
		mockDevice();

		expect(await biometrics.getCapability()).toEqual({
			hasHardware: true,
			isEnrolled: true,
			hasPasscode: true,
			kind: 'face',
		});
	});

	it('names the fingerprint on a device that has both sensors', async () => {
		mockDevice({ types: [FACIAL_RECOGNITION, FINGERPRINT] });

		expect(await biometrics.getCapability()).toMatchObject({ kind: 'fingerprint' });
	});

	it('still reports the passcode when the Face ID permission is declined', async () => {
		mockDevice({ hasHardware: false, isEnrolled: false, securityLevel: SECRET });

		expect(await biometrics.getCapability()).toEqual({
			hasHardware: false,
			isEnrolled: false,
			hasPasscode: true,
			kind: 'face',
		});
	});

	it('reports a device with no passcode', async () => {
		mockDevice({ isEnrolled: false, securityLevel: NONE });

		expect(await biometrics.getCapability()).toMatchObject({ hasPasscode: false });
	});
});

describe('authenticate', () => {
	it('lets the passcode unlock when biometrics are unavailable', async () => {
		mockDevice({ hasHardware: false, isEnrolled: false, securityLevel: SECRET });
		LocalAuthentication.authenticateAsync.mockImplementation(async (options) =>
			options.disableDeviceFallback
				? { success: false, error: 'not_available' }
				: { success: true },
		);

		expect(await biometrics.authenticate(PROMPT)).toBe('success');
	});

	it('shows promptMessage', async () => {
		LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

		await biometrics.authenticate(PROMPT);

		expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
			expect.objectContaining({ promptMessage: 'Unlock Dentary' }),
		);
	});

	it.each([
		['user_cancel', 'cancelled'],
		['system_cancel', 'cancelled'],
		['app_cancel', 'cancelled'],
		['lockout', 'lockout'],
		['authentication_failed', 'failed'],
		['passcode_not_set', 'failed'],
		['unknown: -1004, User interaction required.', 'failed'],
	])('maps the error "%s" to %s', async (error, expectedOutcome) => {
		LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });

		expect(await biometrics.authenticate(PROMPT)).toBe(expectedOutcome);
	});

	it('rejects when the native call rejects', async () => {
		LocalAuthentication.authenticateAsync.mockRejectedValue(new Error('Missing activity'));

		await expect(biometrics.authenticate(PROMPT)).rejects.toThrow('Missing activity');
	});
});
