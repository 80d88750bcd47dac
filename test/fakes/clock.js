/** The real time, shifted by the sum of all `advance` calls. */
export function createFakeClock() {
	let offsetMilliseconds = 0;

	return {
		getNow: () => new Date(Date.now() + offsetMilliseconds),
		advance(milliseconds) {
			offsetMilliseconds += milliseconds;
		},
	};
}
