import DetailRoute from '@/components/layout/DetailRoute';
import ToothNoteDetail from '@/components/teeth/ToothNoteDetail';

export default function ToothNoteRoute() {
	return <DetailRoute Detail={ToothNoteDetail} />;
}
