import DateSheet from '@/components/pickers/DateSheet';
import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useToday } from '@/context/TodayContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useCompletionOffers } from '@/hooks/useCompletionOffers';
import { useCompleteTreatment } from '@/hooks/useTreatments';
import { joinParts } from '@/lib/text';
import { formatToothList } from '@/lib/toothNotation';
import { createPastDateInput } from '@/schemas/formFields';

/** Asks when a pending treatment was completed, and completes it. */
export default function CompletionSheet({ treatment, onClose }) {
	const today = useToday();
	const teethText = formatToothList(treatment.toothNumbers, useToothNotation());
	const { mutate: completeTreatment, isPending, isError } = useCompleteTreatment();
	const offerNextSteps = useCompletionOffers();

	function handleConfirm(completedDate) {
		const completedTreatment = { ...treatment, completedDate };
		completeTreatment(completedTreatment, {
			onSuccess: () => {
				onClose();
				offerNextSteps(completedTreatment);
			},
		});
	}

	return (
		<DateSheet
			title="When was it completed?"
			subtitle={joinParts([treatment.procedureName, teethText])}
			isApproximateAllowed
			schema={createPastDateInput(today)}
			confirmLabel="Mark completed"
			isBusy={isPending}
			failureMessage={isError ? SAVE_FAILED_MESSAGE : undefined}
			onConfirm={handleConfirm}
			onClose={onClose}
		/>
	);
}
