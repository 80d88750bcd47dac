import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLocale } from '@/hooks/useLocale';
import { BAR_CHART_HEIGHT, buildBarChartLayout, formatGridlineAmount } from '@/lib/spendingChart';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

/** Draws one page of years. Screen readers skip it, because the year rows hold its figures. */
export default function SpendingBars({ years, page, width }) {
	const { colors } = useTheme();
	const locale = useLocale();
	const layout = buildBarChartLayout(years, page, width);
	const { plotLeft, plotBottom, barWidth } = layout;
	const textProps = {
		fill: colors.mutedForeground,
		fontFamily: FONT_FAMILIES.regular,
		fontSize: 11,
	};

	return (
		<View aria-hidden className="pointer-events-none absolute">
			<Svg width={width} height={BAR_CHART_HEIGHT}>
				{layout.gridlines.map(({ cents, y }) => (
					<G key={cents}>
						<Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.border} />
						<Text x={plotLeft - 6} y={y + 4} textAnchor="end" {...textProps}>
							{formatGridlineAmount(cents, locale)}
						</Text>
					</G>
				))}
				{layout.bars.map(({ year, centerX, outOfPocket, reimbursed }) => {
					const barProps = { x: centerX - barWidth / 2, width: barWidth };
					return (
						<G key={year}>
							{reimbursed.height > 0 && (
								<Rect
									{...barProps}
									{...reimbursed}
									fill={colors.success}
									fillOpacity={0.2}
									stroke={colors.success}
								/>
							)}
							{outOfPocket.height > 0 && (
								<Rect {...barProps} {...outOfPocket} fill={colors.tint} stroke={colors.tint} />
							)}
							<Text x={centerX} y={plotBottom + 18} textAnchor="middle" {...textProps}>
								{String(year)}
							</Text>
						</G>
					);
				})}
			</Svg>
		</View>
	);
}
