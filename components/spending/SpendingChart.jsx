import SpendingBars from '@/components/spending/SpendingBars';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { BAR_CHART_HEIGHT, getYearPage } from '@/lib/spendingChart';
import { useState } from 'react';
import { View } from 'react-native';

function SeriesKey({ label, swatchClassName }) {
	return (
		<View className="flex-row items-center gap-1.5">
			<View className={mergeClasses('h-3 w-3 rounded-sm', swatchClassName)} />
			<Text variant="caption">{label}</Text>
		</View>
	);
}

/** A bar chart of the paid amounts. A history that is too long for its width is paged. */
export default function SpendingChart({ years, currencyCode }) {
	const [width, setWidth] = useState(0);
	const [pageIndex, setPageIndex] = useState(0);
	const page = getYearPage(years, width, pageIndex);

	function handleLayout({ nativeEvent: { layout } }) {
		// A hidden screen measures 0.
		if (layout.width > 0) setWidth(layout.width);
	}

	return (
		<Card className="gap-1 pt-1.5">
			<View className="-mr-3 min-h-11 flex-row items-center">
				<Text role="heading" variant="section" className="flex-1">
					Paid per year, {currencyCode}
				</Text>
				{width > 0 && page.pageCount > 1 && (
					<>
						<IconButton
							icon="chevron-left"
							label="Earlier years"
							disabled={page.pageIndex === page.pageCount - 1}
							onPress={() => setPageIndex(page.pageIndex + 1)}
						/>
						<IconButton
							icon="chevron-right"
							label="Later years"
							disabled={page.pageIndex === 0}
							onPress={() => setPageIndex(page.pageIndex - 1)}
						/>
					</>
				)}
			</View>
			<View
				accessible
				role="img"
				aria-label={`Bar chart of ${page.firstYear} to ${page.lastYear}. The figures follow.`}
				style={{ height: BAR_CHART_HEIGHT }}
				onLayout={handleLayout}
			>
				{width > 0 && <SpendingBars years={years} page={page} width={width} />}
			</View>
			<View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
				<SeriesKey label="Out of pocket" swatchClassName="bg-tint" />
				<SeriesKey label="Reimbursed" swatchClassName="border border-success bg-success/20" />
			</View>
		</Card>
	);
}
