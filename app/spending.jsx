import QueryContent from '@/components/layout/QueryContent';
import ReadableColumn from '@/components/layout/ReadableColumn';
import Screen from '@/components/layout/Screen';
import SpendingList from '@/components/spending/SpendingList';
import SpendingSkeleton from '@/components/spending/SpendingSkeleton';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useLocale } from '@/hooks/useLocale';
import { useSpending } from '@/hooks/useSpending';
import { getRecordHref } from '@/lib/routes';
import { listSpendingCurrencies } from '@/lib/spending';
import { router } from 'expo-router';
import { useState } from 'react';

export default function SpendingRoute() {
	const spendingQuery = useSpending();
	const locale = useLocale();
	const [selectedCode, setSelectedCode] = useState(null);

	function renderSpending(spending) {
		const currencyCodes = listSpendingCurrencies(spending, locale.currencyCode);
		if (currencyCodes.length === 0) {
			return (
				<EmptyState
					icon="bar-chart-2"
					title="No costs yet"
					message="Add a cost to a treatment to see what you spend each year."
					actionLabel="Add treatment"
					onAction={() => router.navigate(getRecordHref('treatment', NEW_RECORD_ID))}
				/>
			);
		}
		const currencyCode = currencyCodes.includes(selectedCode) ? selectedCode : currencyCodes[0];
		return (
			<SpendingList spending={spending} currencyCode={currencyCode}>
				{currencyCodes.length > 1 && (
					<ChipGroup
						label="Currency"
						options={Object.fromEntries(currencyCodes.map((code) => [code, code]))}
						value={currencyCode}
						onChange={setSelectedCode}
					/>
				)}
			</SpendingList>
		);
	}

	return (
		<Screen title="Spending" onBack={() => router.back()}>
			<ReadableColumn>
				<QueryContent queries={[spendingQuery]} skeleton={<SpendingSkeleton />}>
					{renderSpending}
				</QueryContent>
			</ReadableColumn>
		</Screen>
	);
}
