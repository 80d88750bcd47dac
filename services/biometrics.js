import * as LocalAuthentication from 'expo-local-authentication';

const { AuthenticationType, SecurityLevel } = LocalAuthentication;

const OUTCOME_BY_ERROR_CODE = {
	app_cancel: 'cancelled',
	system_cancel: 'cancelled',
	user_cancel: 'cancelled',
	lockout: 'lockout',
};

export function createBiometricsService() {
	return {
		/** On iOS, `hasHardware` and `isEnrolled` are false while the Face ID permission is declined. */
		async getCapability() {
			const [hasHardware, isEnrolled, securityLevel, types] = await Promise.all([
				LocalAuthentication.hasHardwareAsync(),
				LocalAuthentication.isEnrolledAsync(),
				LocalAuthentication.getEnrolledLevelAsync(),
				LocalAuthentication.supportedAuthenticationTypesAsync(),
			]);

			return {
				hasHardware,
				isEnrolled,
				hasPasscode: securityLevel !== SecurityLevel.NONE,
				// Android lists face hardware even where apps may not use it, so fingerprint ranks first.
				kind: types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face',
			};
		},

		/**
		 * Prompts for biometrics, or for the device passcode when biometrics are unavailable.
		 *
		 * @returns {Promise<'success' | 'cancelled' | 'failed' | 'lockout'>}
		 */
		async authenticate({ promptMessage }) {
			const result = await LocalAuthentication.authenticateAsync({
				promptMessage,
				disableDeviceFallback: false,
				requireConfirmation: false,
			});

			return result.success ? 'success' : (OUTCOME_BY_ERROR_CODE[result.error] ?? 'failed');
		},
	};
}
