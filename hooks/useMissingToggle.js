import { useConfirmation } from '@/context/ConfirmationContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useUpdateTooth } from '@/hooks/useTeeth';
import { formatCount } from '@/lib/text';
import { formatToothTitle } from '@/lib/toothNotation';

function getConfirmationText({ isMissing, pendingCount }, toothTitle) {
	if (isMissing) {
		return {
			title: 'Mark this tooth as present?',
			message: `${toothTitle} will no longer show as missing. Its history is kept.`,
			actionLabel: 'Mark as present',
		};
	}
	const consequence =
		pendingCount > 0
			? `still has ${formatCount(pendingCount, 'pending treatment')}, which will stay pending.`
			: 'will show as missing on the chart.';
	return {
		title: 'Mark this tooth as missing?',
		message: `${toothTitle} ${consequence} Its history is kept.`,
		actionLabel: 'Mark as missing',
	};
}

/** Returns a function that asks, then toggles whether a chart tooth is missing. */
export function useMissingToggle() {
	const notation = useToothNotation();
	const requestConfirmation = useConfirmation();
	const { mutate: updateTooth } = useUpdateTooth();

	return async function toggleMissing(tooth) {
		const toothTitle = formatToothTitle(tooth.number, notation);
		if (await requestConfirmation(getConfirmationText(tooth, toothTitle))) {
			updateTooth({ toothNumber: tooth.number, isMissing: !tooth.isMissing });
		}
	};
}
