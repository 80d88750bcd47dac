import { Text } from '@/components/ui/text';
import { COMPACT_TEXT_MAX_SCALE } from '@/constants/layout';

function SummaryText({ className, ...props }) {
	return (
		<Text
			maxFontSizeMultiplier={COMPACT_TEXT_MAX_SCALE}
			className={`text-center ${className}`}
			{...props}
		/>
	);
}

/** The centre of the chart: the pending and overdue counts, or the first-use hint. */
export default function ChartSummary({ counts: { totalCount, pendingCount, overdueCount } }) {
	if (totalCount === 0) {
		return (
			<SummaryText className="max-w-32 font-inter-medium text-[15px]">
				Tap a tooth to add a treatment
			</SummaryText>
		);
	}
	if (pendingCount === 0) {
		return <SummaryText className="text-sm text-muted-foreground">Nothing pending</SummaryText>;
	}
	return (
		<>
			<SummaryText className="font-inter-semibold text-4xl">{pendingCount}</SummaryText>
			<SummaryText className="text-sm text-muted-foreground">pending</SummaryText>
			{overdueCount > 0 && (
				<SummaryText className="mt-0.5 font-inter-semibold text-xs text-destructive">
					{overdueCount} overdue
				</SummaryText>
			)}
		</>
	);
}
