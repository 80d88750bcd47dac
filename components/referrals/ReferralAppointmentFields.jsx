import ChoiceField from '@/components/forms/ChoiceField';
import DateField from '@/components/forms/DateField';
import TimeField from '@/components/forms/TimeField';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { REFERRAL_STATUS_LABELS } from '@/constants/referrals';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

/** The appointment, and the status that follows from it. */
export default function ReferralAppointmentFields() {
	const { setValue } = useFormContext();
	const [status, appointmentDate] = useWatch({ name: ['status', 'appointmentDate'] });
	const [isBookedAutomatically, setIsBookedAutomatically] = useState(false);

	function handleDateChange(nextDate) {
		if (nextDate === null) {
			setValue('appointmentTime', null, { shouldDirty: true });
			if (isBookedAutomatically) setValue('status', 'received', { shouldDirty: true });
			setIsBookedAutomatically(false);
		} else if (status === 'received') {
			setValue('status', 'booked', { shouldDirty: true });
			setIsBookedAutomatically(true);
		}
	}

	return (
		<>
			<DateField name="appointmentDate" label="Appointment date" onChange={handleDateChange} />
			{appointmentDate && <TimeField name="appointmentTime" label="Appointment time" isRequired />}
			<ChoiceField
				name="status"
				label="Status"
				hint={isBookedAutomatically && 'Changed to Booked, because you set an appointment.'}
				options={REFERRAL_STATUS_LABELS}
				Control={SegmentedControl}
				onChange={() => setIsBookedAutomatically(false)}
			/>
		</>
	);
}
