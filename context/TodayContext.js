import { createRequiredContext } from '@/context/createRequiredContext';

/** Today's calendar date, `YYYY-MM-DD`. */
export const [TodayContext, useToday] = createRequiredContext('TodayContext');

/** The hour of the day, 0 to 23. */
export const [CurrentHourContext, useCurrentHour] = createRequiredContext('CurrentHourContext');
