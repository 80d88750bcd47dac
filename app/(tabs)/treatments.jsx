import ListDetailTab from '@/components/layout/ListDetailTab';
import PanePlaceholder from '@/components/layout/PanePlaceholder';
import TreatmentDetail from '@/components/treatments/TreatmentDetail';
import TreatmentsScreen from '@/components/treatments/TreatmentsScreen';

export default function TreatmentsTab() {
	return (
		<ListDetailTab
			entity="treatment"
			List={TreatmentsScreen}
			Detail={TreatmentDetail}
			placeholder={
				<PanePlaceholder
					icon="clipboard"
					title="No treatment selected"
					message="The treatment that you open or add appears here."
				/>
			}
		/>
	);
}
