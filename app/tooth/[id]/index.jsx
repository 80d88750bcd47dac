import ChartScreen from '@/components/chart/ChartScreen';
import DetailRoute from '@/components/layout/DetailRoute';
import ToothDetail from '@/components/teeth/ToothDetail';

export default function ToothRoute() {
	return <DetailRoute List={ChartScreen} Detail={ToothDetail} />;
}
