import QueryContent from '@/components/layout/QueryContent';
import ReadableColumn from '@/components/layout/ReadableColumn';
import Screen from '@/components/layout/Screen';
import ScreenFooter from '@/components/layout/ScreenFooter';
import ToothRecords from '@/components/teeth/ToothRecords';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { NEW_RECORD_ID } from '@/constants/routes';
import { TOOTH_NUMBERS } from '@/constants/teeth';
import { useDetailHost } from '@/context/DetailHostContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useToothPhotos } from '@/hooks/usePhotos';
import { useReferrals } from '@/hooks/useReferrals';
import { useChartTooth } from '@/hooks/useTeeth';
import { useCompletedTreatments, usePendingTreatments } from '@/hooks/useTreatments';
import { getRecordHref } from '@/lib/routes';
import { formatToothLabel } from '@/lib/toothNotation';
import { router } from 'expo-router';

export default function ToothScreen({ toothNumber }) {
	const { closeDetail, selectRecord, isBesideList } = useDetailHost();
	const notation = useToothNotation();
	const toothQuery = useChartTooth(toothNumber);
	const queries = {
		pending: usePendingTreatments({ toothNumber }),
		history: useCompletedTreatments({ toothNumber }),
		referrals: useReferrals({ toothNumber }),
		photos: useToothPhotos(toothNumber),
	};
	const toothIndex = TOOTH_NUMBERS.indexOf(toothNumber);

	// Universal numbers run around the mouth, so stepping wraps from 32 to 1.
	function selectNeighbor(step) {
		selectRecord(String(TOOTH_NUMBERS.at((toothIndex + step) % TOOTH_NUMBERS.length)));
	}

	function addTreatment() {
		router.navigate(getRecordHref('treatment', NEW_RECORD_ID, { tooth: toothNumber }));
	}

	return (
		<Screen
			title={`Tooth ${formatToothLabel(toothNumber, notation)}`}
			onBack={isBesideList ? undefined : closeDetail}
			leading={
				isBesideList && <IconButton icon="x" label="Close" variant="filled" onPress={closeDetail} />
			}
			trailing={
				<>
					<IconButton icon="chevron-up" label="Previous tooth" onPress={() => selectNeighbor(-1)} />
					<IconButton icon="chevron-down" label="Next tooth" onPress={() => selectNeighbor(1)} />
				</>
			}
		>
			<ReadableColumn>
				<QueryContent queries={[toothQuery, ...Object.values(queries)]}>
					{(tooth) => <ToothRecords tooth={tooth} queries={queries} />}
				</QueryContent>
			</ReadableColumn>
			<ScreenFooter>
				<Button label="Add treatment" icon="plus" onPress={addTreatment} />
			</ScreenFooter>
		</Screen>
	);
}
