import ListDetailTab from '@/components/layout/ListDetailTab';
import PanePlaceholder from '@/components/layout/PanePlaceholder';
import ReferralDetail from '@/components/referrals/ReferralDetail';
import ReferralsScreen from '@/components/referrals/ReferralsScreen';

export default function ReferralsTab() {
	return (
		<ListDetailTab
			entity="referral"
			List={ReferralsScreen}
			Detail={ReferralDetail}
			placeholder={
				<PanePlaceholder
					icon="send"
					title="No referral selected"
					message="The referral that you open or add appears here."
				/>
			}
		/>
	);
}
