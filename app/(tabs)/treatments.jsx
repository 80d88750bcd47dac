import ListDetailTab from '@/components/layout/ListDetailTab';
import TreatmentDetail from '@/components/treatments/TreatmentDetail';
import TreatmentsScreen from '@/components/treatments/TreatmentsScreen';
import { EmptyState } from '@/components/ui/empty-state';

export default function TreatmentsTab() {
	return (
		<ListDetailTab
			entity="treatment"
			List={TreatmentsScreen}
			Detail={TreatmentDetail}
			placeholder={
				<EmptyState
					icon="clipboard"
					title="No treatment selected"
					message="Choose a treatment from the list to see or change it here."
				/>
			}
		/>
	);
}
