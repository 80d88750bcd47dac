import { useServices } from '@/context/ServicesContext';
import { TodayContext } from '@/context/TodayContext';
import { toCalendarDate } from '@/lib/calendarDates';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState } from 'react';

/** Updates today's date at midnight and on return to the foreground. */
export default function TodayProvider({ children }) {
	const { appState, clock } = useServices();
	const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));

	useEffect(() => {
		let timerId;

		function updateToday() {
			const now = clock.getNow();
			setToday(toCalendarDate(now));
			clearTimeout(timerId);
			timerId = setTimeout(updateToday, endOfDay(now) - now + 1);
		}

		updateToday();
		const unsubscribe = appState.subscribe(updateToday);
		return () => {
			clearTimeout(timerId);
			unsubscribe();
		};
	}, [appState, clock]);

	return <TodayContext value={today}>{children}</TodayContext>;
}
