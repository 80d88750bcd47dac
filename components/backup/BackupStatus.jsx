import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { BACKUP_REMINDER_DAY_COUNT } from '@/constants/backup';
import { useToday } from '@/context/TodayContext';
import { useIsBackupOverdue } from '@/hooks/useIsBackupOverdue';
import { useLocale } from '@/hooks/useLocale';
import { useSettings } from '@/hooks/useSettings';
import { toCalendarDate } from '@/lib/calendarDates';
import { formatInstant, formatRelativeDay } from '@/lib/dateFormats';
import { View } from 'react-native';

function describeLastBackup(lastBackupAt, today, locale) {
	if (lastBackupAt === null) {
		return { title: 'No backup yet', detail: 'One file holds all your records and photos.' };
	}
	const relativeDay = formatRelativeDay(toCalendarDate(new Date(lastBackupAt)), today);
	return {
		title: `Last backup ${relativeDay.toLowerCase()}`,
		detail: formatInstant(lastBackupAt, locale),
	};
}

export default function BackupStatus() {
	const { lastBackupAt } = useSettings();
	const { title, detail } = describeLastBackup(lastBackupAt, useToday(), useLocale());
	const isOverdue = useIsBackupOverdue();

	return (
		<View className="gap-2.5 pb-1">
			<View accessible>
				<Text variant="title">{title}</Text>
				<Text variant="secondary">{detail}</Text>
			</View>
			{isOverdue && (
				<Notice
					tone="warning"
					message={`Some changes have gone ${BACKUP_REMINDER_DAY_COUNT} days or more without a backup.`}
				/>
			)}
		</View>
	);
}
