import ChartScreen from '@/components/chart/ChartScreen';
import ListDetailTab from '@/components/layout/ListDetailTab';
import PanePlaceholder from '@/components/layout/PanePlaceholder';
import ToothDetail from '@/components/teeth/ToothDetail';

export default function ChartTab() {
	return (
		<ListDetailTab
			entity="tooth"
			List={ChartScreen}
			Detail={ToothDetail}
			placeholder={
				<PanePlaceholder
					icon="tooth"
					title="No tooth selected"
					message="Tap a tooth to see its treatments, referrals and photos here."
				/>
			}
		/>
	);
}
