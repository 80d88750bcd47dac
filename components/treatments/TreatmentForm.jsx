import ChoiceField from '@/components/forms/ChoiceField';
import DeleteButton from '@/components/forms/DeleteButton';
import FormScreen from '@/components/forms/FormScreen';
import ProviderField from '@/components/forms/ProviderField';
import TeethField from '@/components/forms/TeethField';
import TextField from '@/components/forms/TextField';
import AmountField from '@/components/treatments/AmountField';
import TreatmentExtraFields from '@/components/treatments/TreatmentExtraFields';
import TreatmentScheduleFields from '@/components/treatments/TreatmentScheduleFields';
import { ChipGroup } from '@/components/ui/chip';
import { PROCEDURE_TYPE_LABELS } from '@/constants/treatments';
import { useToday } from '@/context/TodayContext';
import { useCompletionOffers } from '@/hooks/useCompletionOffers';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLocale } from '@/hooks/useLocale';
import { useSaveTreatment } from '@/hooks/useTreatments';
import { getNameForProcedureType } from '@/lib/procedureName';
import { createTreatmentSchema, toTreatmentFormValues } from '@/schemas/treatment';

/** Edits `treatment`, or creates one from its defaults when it has no `id`. */
export default function TreatmentForm({ treatment, deletion }) {
	const locale = useLocale();
	const schema = createTreatmentSchema({ today: useToday(), locale });
	const form = useDraftForm(schema, toTreatmentFormValues(treatment, locale));
	const { mutateAsync: saveTreatment } = useSaveTreatment();
	const offerNextSteps = useCompletionOffers();

	async function handleSave(values) {
		const id = await saveTreatment({ ...values, id: treatment.id });
		if (values.status === 'completed' && treatment.status !== 'completed') offerNextSteps(values);
		return id;
	}

	function fillProcedureName(nextType, previousType) {
		const name = getNameForProcedureType(form.getValues('procedureName'), previousType, nextType);
		form.setValue('procedureName', name, { shouldDirty: true, shouldValidate: name !== '' });
	}

	return (
		<FormScreen
			title={treatment.id ? 'Edit treatment' : 'New treatment'}
			form={form}
			onSave={handleSave}
		>
			<ChoiceField
				name="procedureType"
				label="Type"
				options={PROCEDURE_TYPE_LABELS}
				Control={ChipGroup}
				onChange={fillProcedureName}
			/>
			<TextField name="procedureName" label="Procedure" isRequired />
			<TeethField label="Teeth" emptyText="Whole mouth" />
			<ProviderField name="providerId" label="Provider" />
			<TreatmentScheduleFields />
			<AmountField name="cost" label="Cost" dependentNames={['reimbursedAmount']} />
			<TextField name="notes" label="Notes" multiline />
			<TreatmentExtraFields />
			{treatment.id && (
				<DeleteButton
					noun="treatment"
					recordName={`“${treatment.procedureName}”`}
					record={treatment}
					deletion={deletion}
				/>
			)}
		</FormScreen>
	);
}
