import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';
import { joinParts } from '@/lib/text';
import { View } from 'react-native';

const RECORD_LABELS = {
	treatments: 'Treatments',
	referrals: 'Referrals',
	providers: 'Providers',
	photos: 'Photos',
};

function Cell({ variant, children }) {
	return (
		<Text
			variant={variant}
			maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
			className="w-[28%] text-right text-sm"
		>
			{children}
		</Text>
	);
}

/** The record counts on this device and, when `backupCounts` is given, those of a backup. */
export default function RecordCountTable({ currentCounts, backupCounts }) {
	return (
		<Card className="gap-1 px-3.5 py-3">
			{backupCounts && (
				<View aria-hidden className="flex-row justify-end">
					<Cell variant="label">Now</Cell>
					<Cell variant="label">Backup</Cell>
				</View>
			)}
			{Object.entries(RECORD_LABELS).map(([key, label]) => (
				<View
					key={key}
					accessible
					role="group"
					aria-label={joinParts(
						[
							label,
							`${currentCounts[key]} now`,
							backupCounts && `${backupCounts[key]} in the backup`,
						],
						', ',
					)}
					className="flex-row items-center"
				>
					<Text maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE} className="flex-1 text-sm">
						{label}
					</Text>
					<Cell>{currentCounts[key]}</Cell>
					{backupCounts && <Cell variant="title">{backupCounts[key]}</Cell>}
				</View>
			))}
		</Card>
	);
}
