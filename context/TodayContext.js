import { createRequiredContext } from '@/context/createRequiredContext';

/** Today's calendar date, `YYYY-MM-DD`. */
export const [TodayContext, useToday] = createRequiredContext('TodayContext');
