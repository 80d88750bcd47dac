import DateSheet from '@/components/pickers/DateSheet';
import { CardGroup } from '@/components/ui/card';
import { LinkRow, SwitchRow } from '@/components/ui/row';
import { useToday } from '@/context/TodayContext';
import { useLocale } from '@/hooks/useLocale';
import { useMissingToggle } from '@/hooks/useMissingToggle';
import { useUpdateTooth } from '@/hooks/useTeeth';
import { formatCalendarDate } from '@/lib/dateFormats';
import { createMissingSinceSchema } from '@/schemas/tooth';
import { useState } from 'react';
import { View } from 'react-native';

export default function MissingCard({ tooth }) {
	const locale = useLocale();
	const today = useToday();
	const toggleMissing = useMissingToggle();
	const { mutate: updateTooth, isPending } = useUpdateTooth();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function saveMissingSince(missingSince) {
		updateTooth(
			{ toothNumber: tooth.number, missingSince },
			{ onSuccess: () => setIsSheetOpen(false) },
		);
	}

	return (
		<View>
			<CardGroup>
				<SwitchRow
					title="Missing"
					isChecked={tooth.isMissing}
					onChange={() => toggleMissing(tooth)}
				/>
				{tooth.isMissing && (
					<LinkRow
						title="Missing since"
						value={tooth.missingSince ? formatCalendarDate(tooth.missingSince, locale) : 'Not set'}
						onPress={() => setIsSheetOpen(true)}
					/>
				)}
			</CardGroup>
			{isSheetOpen && (
				<DateSheet
					title="Missing since"
					initialDate={tooth.missingSince}
					isApproximateAllowed
					schema={createMissingSinceSchema(today)}
					isBusy={isPending}
					onConfirm={saveMissingSince}
					onClear={tooth.missingSince ? () => saveMissingSince(null) : undefined}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</View>
	);
}
