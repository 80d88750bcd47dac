import RecordList from '@/components/layout/RecordList';
import ReferralRow from '@/components/referrals/ReferralRow';
import MissingCard from '@/components/teeth/MissingCard';
import ToothHeading from '@/components/teeth/ToothHeading';
import ToothNoteCard from '@/components/teeth/ToothNoteCard';
import ToothPhotos from '@/components/teeth/ToothPhotos';
import CompletionSheet from '@/components/treatments/CompletionSheet';
import TimelineRow from '@/components/treatments/TimelineRow';
import TreatmentRow from '@/components/treatments/TreatmentRow';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { buildRecordItems } from '@/lib/listSections';
import { getRecordHref } from '@/lib/routes';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

const NO_TREATMENTS_ITEM = { type: 'empty', key: 'empty' };

// Several paged lists share one scroll view, so each loads more on request instead of on scroll.
function buildSection(title, query, items) {
	if (query.data.length === 0) return [];
	const moreItems = query.hasNextPage ? [{ type: 'more', key: `more ${title}`, title, query }] : [];
	return [{ type: 'heading', key: title, title }, ...items, ...moreItems];
}

function buildItems({ pending, history, referrals, photos }) {
	const hasTreatments = pending.data.length > 0 || history.data.length > 0;
	return [
		...(hasTreatments ? [] : [NO_TREATMENTS_ITEM]),
		...buildSection('Pending', pending, buildRecordItems(pending.data, 'pending')),
		...buildSection('History', history, buildRecordItems(history.data, 'timeline')),
		...buildSection('Referrals', referrals, buildRecordItems(referrals.data, 'referral')),
		...buildSection('Photos', photos, [{ type: 'photos', key: 'thumbnails', photos: photos.data }]),
	];
}

function openTreatment(id) {
	router.navigate(getRecordHref('treatment', id));
}

function openReferral(id) {
	router.navigate(getRecordHref('referral', id));
}

/** Everything recorded for one tooth. `queries` holds its four loaded, paged reads. */
export default function ToothRecords({ tooth, queries }) {
	const [completingTreatment, setCompletingTreatment] = useState(null);

	const itemRenderers = {
		heading: ({ title }) => <SectionHeading title={title} />,
		pending: ({ record }) => (
			<TreatmentRow
				treatment={record}
				onSelect={openTreatment}
				onComplete={setCompletingTreatment}
			/>
		),
		timeline: ({ record, isFirst, isLast }) => (
			<TimelineRow treatment={record} isFirst={isFirst} isLast={isLast} onSelect={openTreatment} />
		),
		referral: ({ record }) => <ReferralRow referral={record} onSelect={openReferral} />,
		photos: ({ photos }) => <ToothPhotos photos={photos} />,
		more: ({ title, query }) => (
			<Button
				label="Show more"
				aria-label={`Show more: ${title}`}
				variant="plain"
				isBusy={query.isFetchingNextPage}
				onPress={() => query.fetchNextPage()}
			/>
		),
		empty: () => (
			<Card className="mb-2.5 gap-0.5">
				<Text variant="title">No treatments on this tooth</Text>
				<Text variant="secondary">Add planned or past work to start its timeline.</Text>
			</Card>
		),
	};

	return (
		<>
			<RecordList
				items={buildItems(queries)}
				renderItem={(item) => itemRenderers[item.type](item)}
				ListHeaderComponent={
					<View className="gap-4 pb-2.5">
						<ToothHeading tooth={tooth} />
						<MissingCard tooth={tooth} />
					</View>
				}
				ListFooterComponent={<ToothNoteCard tooth={tooth} />}
			/>
			{completingTreatment && (
				<CompletionSheet
					treatment={completingTreatment}
					onClose={() => setCompletingTreatment(null)}
				/>
			)}
		</>
	);
}
