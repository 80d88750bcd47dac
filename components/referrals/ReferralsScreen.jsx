import Screen from '@/components/layout/Screen';
import SearchableList from '@/components/layout/SearchableList';
import ReferralRow from '@/components/referrals/ReferralRow';
import { AddButton } from '@/components/ui/add-button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchInput } from '@/components/ui/input';
import { SectionHeading } from '@/components/ui/section';
import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useReferralCounts, useReferrals } from '@/hooks/useReferrals';
import { useSearch } from '@/hooks/useSearch';
import { buildSectionItems } from '@/lib/listSections';
import { View } from 'react-native';

function buildCategoryItems(referrals) {
	return buildSectionItems(referrals, 'referral', (referral) => referral.category);
}

export default function ReferralsScreen({ selectedId, onSelect }) {
	const searchField = useSearch();
	const query = useReferrals({ search: searchField.search });
	const { data: counts } = useReferralCounts({ search: searchField.search });
	const isEmpty = query.data?.length === 0 && !searchField.search && !query.isPlaceholderData;
	const addReferral = () => onSelect(NEW_RECORD_ID);

	function renderItem({ type, group: category, record }) {
		if (type === 'heading') {
			return (
				<SectionHeading title={REFERRAL_CATEGORY_LABELS[category]} count={counts?.[category]} />
			);
		}
		return (
			<ReferralRow referral={record} isSelected={record.id === selectedId} onSelect={onSelect} />
		);
	}

	return (
		<Screen title="Referrals">
			{!isEmpty && (
				<View className="px-4 pb-1">
					<SearchInput
						label="Search referrals"
						value={searchField.text}
						onChangeText={searchField.setText}
					/>
				</View>
			)}
			<SearchableList
				query={query}
				searchField={searchField}
				buildItems={buildCategoryItems}
				renderItem={renderItem}
				emptyState={
					<EmptyState
						icon="send"
						title="No referrals yet"
						message="When your dentist sends you to a specialist, keep the letter and X-rays here."
						actionLabel="Add referral"
						onAction={addReferral}
					/>
				}
			/>
			{!isEmpty && <AddButton label="Add referral" onPress={addReferral} />}
		</Screen>
	);
}
