import ChoiceField from '@/components/forms/ChoiceField';
import DateField from '@/components/forms/DateField';
import DeleteButton from '@/components/forms/DeleteButton';
import FormScreen from '@/components/forms/FormScreen';
import PhotosField from '@/components/forms/PhotosField';
import ProviderField from '@/components/forms/ProviderField';
import TeethField from '@/components/forms/TeethField';
import TextField from '@/components/forms/TextField';
import ReferralAppointmentFields from '@/components/referrals/ReferralAppointmentFields';
import { ChipGroup } from '@/components/ui/chip';
import { REFERRAL_CATEGORY_LABELS } from '@/constants/referrals';
import { useToday } from '@/context/TodayContext';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useSaveReferral } from '@/hooks/useReferrals';
import { referralSchema, toReferralFormValues } from '@/schemas/referral';

/** Edits `referral`, or creates one when it has no `id`. */
export default function ReferralForm({ referral, deletion }) {
	const today = useToday();
	const form = useDraftForm(
		referralSchema,
		toReferralFormValues({ referralDate: today, ...referral }),
	);
	const { mutateAsync: saveReferral } = useSaveReferral();

	return (
		<FormScreen
			title={referral.id ? 'Edit referral' : 'New referral'}
			form={form}
			onSave={(values) => saveReferral({ ...values, id: referral.id })}
		>
			<ChoiceField
				name="category"
				label="Category"
				isRequired
				options={REFERRAL_CATEGORY_LABELS}
				Control={ChipGroup}
			/>
			<ProviderField name="specialistId" label="Specialist" isRequired />
			<TextField name="reason" label="Reason" isRequired multiline />
			<PhotosField hint="The referral letter and any X-rays." />
			<ProviderField name="referringProviderId" label="Referred by" />
			<TeethField label="Related teeth" emptyText="No particular tooth" />
			<DateField
				name="referralDate"
				label="Referral date"
				isRequired
				dependentNames={['appointmentDate']}
			/>
			<ReferralAppointmentFields />
			<TextField name="notes" label="Notes" multiline />
			{referral.id && (
				<DeleteButton
					noun="referral"
					recordName={`The referral to ${referral.specialistName}`}
					record={referral}
					deletion={deletion}
				/>
			)}
		</FormScreen>
	);
}
