import RecordList from '@/components/layout/RecordList';
import AmountsCard from '@/components/spending/AmountsCard';
import SpendingChart from '@/components/spending/SpendingChart';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getCurrencySpending } from '@/lib/spending';
import { formatCount } from '@/lib/text';
import { View } from 'react-native';

function toAmountLines({ paidCents, reimbursedCents, outOfPocketCents }) {
	return [
		{ label: 'Paid', cents: paidCents },
		{ label: 'Reimbursed', cents: reimbursedCents },
		{ label: 'Out of pocket', cents: outOfPocketCents },
	];
}

/** The chart, the totals and one card for each year, all in one currency, below `children`. */
export default function SpendingList({ spending, currencyCode, children }) {
	const { years, total, planned } = getCurrencySpending(spending, currencyCode);
	const hasYears = years.length > 0;

	const header = (
		<View className="gap-2.5">
			{children}
			{hasYears ? (
				<SpendingChart key={currencyCode} years={years} currencyCode={currencyCode} />
			) : (
				<Notice message="Nothing paid yet. A cost counts once its treatment is completed." />
			)}
			{years.length > 1 && (
				<AmountsCard title="All years" currencyCode={currencyCode} lines={toAmountLines(total)} />
			)}
			{planned && (
				<AmountsCard
					title="Planned"
					currencyCode={currencyCode}
					lines={[
						{
							label: `${formatCount(planned.treatmentCount, 'pending treatment')} with a cost`,
							cents: planned.costCents,
						},
					]}
				/>
			)}
			{hasYears && <SectionHeading title="By year" />}
		</View>
	);

	return (
		<RecordList
			items={years.map((amounts) => ({ key: `${currencyCode} ${amounts.year}`, amounts }))}
			renderItem={({ amounts }) => (
				<View className="pb-2.5">
					<AmountsCard
						title={String(amounts.year)}
						currencyCode={currencyCode}
						lines={toAmountLines(amounts)}
					/>
				</View>
			)}
			ListHeaderComponent={header}
			ListFooterComponent={
				<Text variant="secondary" className="px-4 pt-2.5">
					Cancelled work and treatments with no cost are not counted.
				</Text>
			}
		/>
	);
}
