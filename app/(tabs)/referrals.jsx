import ListDetailTab from '@/components/layout/ListDetailTab';
import ReferralDetail from '@/components/referrals/ReferralDetail';
import ReferralsScreen from '@/components/referrals/ReferralsScreen';
import { EmptyState } from '@/components/ui/empty-state';

export default function ReferralsTab() {
	return (
		<ListDetailTab
			entity="referral"
			List={ReferralsScreen}
			Detail={ReferralDetail}
			placeholder={
				<EmptyState
					icon="send"
					title="No referral selected"
					message="Choose a referral from the list to see its details and photos here."
				/>
			}
		/>
	);
}
