import { createFakeBiometrics } from '@/test/fakes/biometrics';

const PROMPT = { promptMessage: 'Unlock Dentary' };

describe('createFakeBiometrics', () => {
	it('keeps a pending prompt open until it is settled', async () => {
		const biometrics = createFakeBiometrics();
		biometrics.setOutcome('pending');

		const prompt = biometrics.authenticate(PROMPT);
		biometrics.settlePrompt('cancelled');

		expect(await prompt).toBe('cancelled');
	});

	it('reveals a declined Face ID permission only after a prompt', async () => {
		const biometrics = createFakeBiometrics();
		biometrics.declineFacePermission();
		const capabilityBeforePrompt = await biometrics.getCapability();

		await biometrics.authenticate(PROMPT);

		expect(capabilityBeforePrompt).toMatchObject({ hasHardware: true, isEnrolled: true });
		expect(await biometrics.getCapability()).toMatchObject({
			hasHardware: false,
			isEnrolled: false,
		});
	});

	it('cannot succeed without a passcode', async () => {
		const biometrics = createFakeBiometrics();
		biometrics.removePasscode();

		expect(await biometrics.authenticate(PROMPT)).toBe('failed');
	});
});
