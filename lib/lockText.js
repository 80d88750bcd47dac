const BIOMETRIC_TEXT = {
	face: { title: 'Face unlock', name: 'face unlock', credential: 'your face' },
	fingerprint: {
		title: 'Fingerprint unlock',
		name: 'fingerprint unlock',
		credential: 'your fingerprint',
	},
};

/** By authentication outcome. A cancelled prompt needs no message. */
export const AUTHENTICATION_FAILURE_MESSAGES = {
	failed: 'Could not confirm that it is you.',
	lockout: 'Too many failed attempts.',
};

/**
 * Tells the user what unlocks the app.
 * @param {?object} capability From the biometrics service; null while it is unknown.
 * @returns {string}
 */
export function getUnlockInstruction(capability) {
	if (capability === null) return 'Unlock to see your records.';
	const credential = capability.isEnrolled
		? BIOMETRIC_TEXT[capability.kind].credential
		: 'your device passcode';
	return `Use ${credential} to unlock.`;
}

/**
 * Describes the lock's row in Settings. A lock that is on is never disabled, so that the passcode
 * can turn it off.
 * @param {?object} capability From the biometrics service; null while it is unknown.
 * @param {boolean} isEnabled The lock setting.
 * @returns {{ title: string, description: string, disabled: boolean }}
 */
export function describeLockSetting(capability, isEnabled) {
	const description = 'Locks after a minute away';
	if (capability === null) return { title: 'App lock', description, disabled: false };

	const { title, name } = BIOMETRIC_TEXT[capability.kind];
	if (capability.isEnrolled) return { title, description, disabled: false };
	if (isEnabled) {
		return {
			title,
			description: 'Not available, so Dentary asks for your device passcode',
			disabled: false,
		};
	}
	return {
		title,
		description: capability.hasHardware
			? `Set up ${name} in your device’s settings first`
			: 'Not available on this device, or not allowed for Dentary in its settings',
		disabled: true,
	};
}
