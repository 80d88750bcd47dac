import NotFoundScreen from '@/components/layout/NotFoundScreen';
import ToothScreen from '@/components/teeth/ToothScreen';
import { parseToothNumber } from '@/lib/routes';

export default function ToothDetail({ id }) {
	const toothNumber = parseToothNumber(id);
	return toothNumber === null ? <NotFoundScreen /> : <ToothScreen toothNumber={toothNumber} />;
}
