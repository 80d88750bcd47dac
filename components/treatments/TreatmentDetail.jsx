import RecordLoader from '@/components/forms/RecordLoader';
import TreatmentForm from '@/components/treatments/TreatmentForm';
import { useDeleteTreatment, useTreatment } from '@/hooks/useTreatments';
import { parseToothNumber } from '@/lib/routes';

/** `defaults.tooth` preselects a tooth on a new treatment. */
export default function TreatmentDetail({ id, defaults }) {
	const query = useTreatment(id);
	const deletion = useDeleteTreatment();
	const toothNumber = parseToothNumber(defaults?.tooth);
	const toothNumbers = toothNumber === null ? [] : [toothNumber];

	return (
		<RecordLoader title="Treatment" query={query} deletion={deletion}>
			{(treatment) => (
				<TreatmentForm treatment={{ toothNumbers, ...treatment }} deletion={deletion} />
			)}
		</RecordLoader>
	);
}
