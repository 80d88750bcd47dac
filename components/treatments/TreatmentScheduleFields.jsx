import ChoiceField from '@/components/forms/ChoiceField';
import DateField from '@/components/forms/DateField';
import TimeField from '@/components/forms/TimeField';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TREATMENT_STATUS_LABELS } from '@/constants/treatments';
import { useToday } from '@/context/TodayContext';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

/** The status, and the dates that apply to it. */
export default function TreatmentScheduleFields() {
	const today = useToday();
	const { resetField, setValue } = useFormContext();
	const [status, scheduledDate, completedDate] = useWatch({
		name: ['status', 'scheduledDate', 'completedDate'],
	});
	const [hasChangedStatus, setHasChangedStatus] = useState(false);

	function handleStatusChange(nextStatus) {
		setHasChangedStatus(true);
		if (nextStatus === 'completed' && completedDate === null) {
			setValue('completedDate', today, { shouldDirty: true });
		}
		if (status === 'completed') resetField('completedDate');
	}

	function handleScheduledDateChange(nextDate) {
		if (nextDate === null) setValue('scheduledTime', null, { shouldDirty: true });
	}

	return (
		<>
			<ChoiceField
				name="status"
				label="Status"
				options={TREATMENT_STATUS_LABELS}
				Control={SegmentedControl}
				onChange={handleStatusChange}
			/>
			<DateField name="scheduledDate" label="Scheduled date" onChange={handleScheduledDateChange} />
			{status === 'pending' && scheduledDate && <TimeField name="scheduledTime" label="Time" />}
			{status === 'completed' && (
				<DateField
					name="completedDate"
					label="Completed date"
					isRequired
					isApproximateAllowed
					isInitiallyOpen={hasChangedStatus}
				/>
			)}
		</>
	);
}
