export function createFakeCalendar() {
	let outcome = 'saved';

	const calendar = {
		/** Every event passed to `addEvent`, whatever the outcome. */
		events: [],
		async addEvent(event) {
			calendar.events.push(event);
			if (outcome === 'rejected') throw new Error("Calendar outcome is set to 'rejected'");
			return outcome;
		},
		/** @param {'saved' | 'cancelled' | 'denied' | 'unknown' | 'rejected'} nextOutcome */
		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},
	};
	return calendar;
}
