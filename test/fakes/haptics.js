export function createFakeHaptics() {
	const haptics = {
		longPressCount: 0,
		async playLongPress() {
			haptics.longPressCount += 1;
		},
	};
	return haptics;
}
