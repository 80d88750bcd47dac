import { BACKUP_REMINDER_DAY_COUNT } from '@/constants/backup';
import { useToday } from '@/context/TodayContext';
import { useSettings } from '@/hooks/useSettings';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Tests whether a change has gone BACKUP_REMINDER_DAY_COUNT days without a confirmed backup. */
export function useIsBackupOverdue() {
	const { backupNeededSince } = useSettings();
	const today = useToday();

	if (backupNeededSince === null) return false;
	const dayCount = differenceInCalendarDays(parseISO(today), parseISO(backupNeededSince));
	return dayCount >= BACKUP_REMINDER_DAY_COUNT;
}
