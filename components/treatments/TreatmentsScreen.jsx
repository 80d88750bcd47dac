import QueryContent from '@/components/layout/QueryContent';
import Screen from '@/components/layout/Screen';
import HistoryByDateList from '@/components/treatments/HistoryByDateList';
import HistoryByToothList from '@/components/treatments/HistoryByToothList';
import PendingList from '@/components/treatments/PendingList';
import { AddButton } from '@/components/ui/add-button';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchInput } from '@/components/ui/input';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useSearch } from '@/hooks/useSearch';
import { useTreatmentCounts } from '@/hooks/useTreatments';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

const SEGMENT_LABELS = { pending: 'Pending', history: 'History' };
const GROUPING_LABELS = { date: 'By date', tooth: 'By tooth' };
const HISTORY_LISTS = { date: HistoryByDateList, tooth: HistoryByToothList };

export default function TreatmentsScreen({ selectedId, onSelect }) {
	const countsQuery = useTreatmentCounts();
	const searchField = useSearch();
	const [segment, setSegment] = useState('pending');
	const [grouping, setGrouping] = useState('date');
	const List = segment === 'pending' ? PendingList : HISTORY_LISTS[grouping];
	const addTreatment = () => onSelect(NEW_RECORD_ID);

	function renderTreatments({ totalCount }) {
		if (totalCount === 0) {
			return (
				<EmptyState
					icon="clipboard"
					title="No treatments yet"
					message="Keep planned and past dental work here, from a cleaning to an implant."
					actionLabel="Add treatment"
					onAction={addTreatment}
				/>
			);
		}
		return (
			<>
				<View className={segment === 'pending' ? 'gap-2.5 px-4 pb-2.5' : 'gap-2.5 px-4'}>
					<SegmentedControl
						label="Treatments to show"
						options={SEGMENT_LABELS}
						value={segment}
						onChange={setSegment}
					/>
					<SearchInput
						label="Search treatments"
						value={searchField.text}
						onChangeText={searchField.setText}
					/>
					{segment === 'history' && (
						<View className="-mt-1">
							<ChipGroup
								label="Group history"
								options={GROUPING_LABELS}
								value={grouping}
								onChange={setGrouping}
							/>
						</View>
					)}
				</View>
				<List
					searchField={searchField}
					selectedId={selectedId}
					onSelect={onSelect}
					onAdd={addTreatment}
				/>
				<AddButton label="Add treatment" onPress={addTreatment} />
			</>
		);
	}

	return (
		<Screen
			title="Treatments"
			trailing={
				<IconButton
					icon="bar-chart-2"
					label="Spending"
					onPress={() => router.navigate('/spending')}
				/>
			}
		>
			<QueryContent queries={[countsQuery]}>{renderTreatments}</QueryContent>
		</Screen>
	);
}
