/**
 * A device with face unlock whose prompts succeed, until a control changes that.
 *
 * `setOutcome` takes a result of `authenticate` ('success', 'cancelled', 'failed', 'lockout'),
 * 'rejected' to throw, or 'pending' to keep each prompt open until `settlePrompt(outcome)`.
 */
export function createFakeBiometrics() {
	let capability = { hasHardware: true, isEnrolled: true, hasPasscode: true, kind: 'face' };
	let outcome = 'success';
	let isPermissionDeclinedAtPrompt = false;
	let resolveOpenPrompt = null;

	function waitForSettlement() {
		return new Promise((resolve) => {
			resolveOpenPrompt = resolve;
		});
	}

	const biometrics = {
		promptCount: 0,
		lastPromptMessage: null,

		getCapability: async () => capability,

		async authenticate({ promptMessage }) {
			biometrics.promptCount += 1;
			biometrics.lastPromptMessage = promptMessage;
			if (!capability.hasPasscode) return 'failed';
			if (isPermissionDeclinedAtPrompt) {
				isPermissionDeclinedAtPrompt = false;
				biometrics.setCapability({ hasHardware: false, isEnrolled: false });
			}

			const result = outcome === 'pending' ? await waitForSettlement() : outcome;
			if (result === 'rejected') throw new Error("Authentication outcome is set to 'rejected'");
			return result;
		},

		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},

		settlePrompt(result) {
			if (!resolveOpenPrompt) throw new Error(`No prompt is open to settle with result ${result}`);
			resolveOpenPrompt(result);
			resolveOpenPrompt = null;
		},

		setCapability(changes) {
			capability = { ...capability, ...changes };
		},

		/** Prompts still follow the outcome, because the passcode remains. */
		removeEnrollment() {
			biometrics.setCapability({ isEnrolled: false });
		},

		removePasscode() {
			biometrics.setCapability({ isEnrolled: false, hasPasscode: false });
		},

		/** As on iOS, the next prompt falls back to the passcode and biometrics then read as absent. */
		declineFacePermission() {
			isPermissionDeclinedAtPrompt = true;
		},
	};
	return biometrics;
}
