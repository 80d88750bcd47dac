import RecordLoader from '@/components/forms/RecordLoader';
import ReferralForm from '@/components/referrals/ReferralForm';
import { useDeleteReferral, useReferral } from '@/hooks/useReferrals';

export default function ReferralDetail({ id }) {
	const query = useReferral(id);
	const deletion = useDeleteReferral();

	return (
		<RecordLoader title="Referral" query={query} deletion={deletion}>
			{(referral) => <ReferralForm referral={referral} deletion={deletion} />}
		</RecordLoader>
	);
}
