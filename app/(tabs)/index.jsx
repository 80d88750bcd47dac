import ChartScreen from '@/components/chart/ChartScreen';
import ListDetailTab from '@/components/layout/ListDetailTab';
import ToothDetail from '@/components/teeth/ToothDetail';
import { EmptyState } from '@/components/ui/empty-state';

export default function ChartTab() {
	return (
		<ListDetailTab
			entity="tooth"
			List={ChartScreen}
			Detail={ToothDetail}
			placeholder={
				<EmptyState
					icon="tooth"
					title="No tooth selected"
					message="Tap a tooth on the chart to see its treatments, referrals and photos."
				/>
			}
		/>
	);
}
