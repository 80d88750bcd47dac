export function createFakeLinks() {
	let canCall = true;

	const links = {
		calledPhoneNumbers: [],
		systemSettingsOpenCount: 0,
		async callPhoneNumber(phone) {
			if (!canCall) throw new Error(`No application can call phone ${phone}`);
			links.calledPhoneNumbers.push(phone);
		},
		async openSystemSettings() {
			links.systemSettingsOpenCount += 1;
		},
		setCanCall(nextCanCall) {
			canCall = nextCanCall;
		},
	};
	return links;
}
