import { useServices } from '@/context/ServicesContext';
import { CurrentHourContext, TodayContext } from '@/context/TodayContext';
import { toCalendarDate } from '@/lib/calendarDates';
import { endOfHour } from 'date-fns/endOfHour';
import { useEffect, useState } from 'react';

/** Updates today's date and the hour on each full hour, and on return to the foreground. */
export default function TodayProvider({ children }) {
	const { appState, clock } = useServices();
	const [now, setNow] = useState(() => clock.getNow());

	useEffect(() => {
		let timerId;

		function updateNow() {
			const nextNow = clock.getNow();
			setNow(nextNow);
			clearTimeout(timerId);
			timerId = setTimeout(updateNow, endOfHour(nextNow) - nextNow + 1);
		}

		updateNow();
		const unsubscribe = appState.subscribe(updateNow);
		return () => {
			clearTimeout(timerId);
			unsubscribe();
		};
	}, [appState, clock]);

	return (
		<TodayContext value={toCalendarDate(now)}>
			<CurrentHourContext value={now.getHours()}>{children}</CurrentHourContext>
		</TodayContext>
	);
}
