const STORAGE_KEY = 'fakeOutcomes';

const BIOMETRIC_CAPABILITIES = {
	face: { isEnrolled: true, hasPasscode: true, kind: 'face' },
	fingerprint: { isEnrolled: true, hasPasscode: true, kind: 'fingerprint' },
	'not enrolled': { isEnrolled: false, hasPasscode: true },
	'no passcode': { isEnrolled: false, hasPasscode: false },
};

/** The outcomes that the preview controls can set. The first option of each is the default. */
export const OUTCOME_CONTROLS = {
	Biometrics: {
		options: Object.keys(BIOMETRIC_CAPABILITIES),
		apply: ({ biometrics }, option) => biometrics.setCapability(BIOMETRIC_CAPABILITIES[option]),
	},
	'Biometric prompt': {
		options: ['success', 'failed', 'cancelled', 'lockout', 'rejected', 'pending'],
		apply: ({ biometrics }, option) => biometrics.setOutcome(option),
	},
	'Camera and photos': {
		options: ['allowed', 'denied'],
		apply: ({ imagePicker }, option) => imagePicker.setOutcome(option),
	},
	Calendar: {
		options: ['saved', 'cancelled', 'denied', 'rejected'],
		apply: ({ calendar }, option) => calendar.setOutcome(option),
	},
	Database: {
		options: ['working', 'reads fail', 'open fails'],
		apply: ({ database }, option) => {
			database.setReadFailure(option === 'reads fail');
			database.setOpenFailure(option === 'open fails');
		},
	},
};

/** Returns the chosen option by control name. Choices outlive a reload, to apply at launch. */
export function getOutcomes() {
	return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
}

export function setOutcome(services, controlName, option) {
	sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getOutcomes(), [controlName]: option }));
	OUTCOME_CONTROLS[controlName].apply(services, option);
}

export function applyStoredOutcomes(services) {
	for (const [controlName, option] of Object.entries(getOutcomes())) {
		OUTCOME_CONTROLS[controlName].apply(services, option);
	}
}

export function clearOutcomes() {
	sessionStorage.removeItem(STORAGE_KEY);
}
