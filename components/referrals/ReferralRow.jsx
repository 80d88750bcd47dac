import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ROW_TOOTH_LABEL_COUNT } from '@/constants/layout';
import { REFERRAL_STATUS_LABELS } from '@/constants/referrals';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dateFormats';
import { formatCount, joinParts } from '@/lib/text';
import { formatToothList } from '@/lib/toothNotation';
import { View } from 'react-native';

const STATUS_TONES = {
	received: 'warning',
	booked: 'tint',
	attended: 'success',
	closed: 'neutral',
};

export default function ReferralRow({ referral, isSelected, onSelect }) {
	const { id, specialistName, status, toothNumbers, photoCount } = referral;
	const notation = useToothNotation();
	const statusLabel = REFERRAL_STATUS_LABELS[status];
	const dateLine = joinParts([
		formatCalendarDate(referral.referralDate, useLocale()),
		toothNumbers.length > 0 && formatToothList(toothNumbers, notation, ROW_TOOTH_LABEL_COUNT),
	]);
	const photosText = photoCount > 0 && formatCount(photoCount, 'photo');

	return (
		<View className="pb-2.5">
			<PressableCard
				label={joinParts(
					[specialistName, statusLabel, referral.reason, dateLine, photosText],
					', ',
				)}
				isSelected={isSelected}
				onPress={() => onSelect(id)}
			>
				<View className="flex-1 gap-1.5 px-0.5">
					<View className="flex-row items-start gap-2">
						<Text variant="title" numberOfLines={2} className="flex-1">
							{specialistName}
						</Text>
						<Badge label={statusLabel} tone={STATUS_TONES[status]} />
					</View>
					<Text numberOfLines={2} className="text-sm">
						{referral.reason}
					</Text>
					<View className="flex-row items-center gap-1.5">
						<Text variant="secondary" numberOfLines={2} className="flex-1">
							{dateLine}
						</Text>
						{photosText && (
							<>
								<Icon name="image" size={14} color="mutedForeground" />
								<Text variant="secondary">{photosText}</Text>
							</>
						)}
					</View>
				</View>
			</PressableCard>
		</View>
	);
}
