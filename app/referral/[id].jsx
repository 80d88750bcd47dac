import DetailRoute from '@/components/layout/DetailRoute';
import ReferralDetail from '@/components/referrals/ReferralDetail';
import ReferralsScreen from '@/components/referrals/ReferralsScreen';

export default function ReferralRoute() {
	return <DetailRoute List={ReferralsScreen} Detail={ReferralDetail} />;
}
