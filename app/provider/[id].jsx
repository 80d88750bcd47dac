import DetailRoute from '@/components/layout/DetailRoute';
import ProviderDetail from '@/components/providers/ProviderDetail';

export default function ProviderRoute() {
	return <DetailRoute Detail={ProviderDetail} />;
}
