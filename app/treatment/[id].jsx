import DetailRoute from '@/components/layout/DetailRoute';
import TreatmentDetail from '@/components/treatments/TreatmentDetail';
import TreatmentsScreen from '@/components/treatments/TreatmentsScreen';

export default function TreatmentRoute() {
	return <DetailRoute List={TreatmentsScreen} Detail={TreatmentDetail} />;
}
