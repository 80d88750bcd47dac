import { useConfirmation } from '@/context/ConfirmationContext';
import { useDatabase } from '@/context/DatabaseContext';
import { useToday } from '@/context/TodayContext';
import { useToothNotation } from '@/context/ToothNotationContext';
import { listTeeth } from '@/database/teeth';
import { hasPendingCleaning } from '@/database/treatmentLists';
import { useLocale } from '@/hooks/useLocale';
import { useMarkTeethMissing } from '@/hooks/useTeeth';
import { useScheduleCleaning } from '@/hooks/useTreatments';
import { getNextCleaningDate, listExtractedTeeth } from '@/lib/completionOffers';
import { formatCalendarDate } from '@/lib/dateFormats';
import { joinParts } from '@/lib/text';
import { formatToothList, formatToothTitle } from '@/lib/toothNotation';

/** Returns a function that offers the next step after a treatment has been completed. */
export function useCompletionOffers() {
	const database = useDatabase();
	const locale = useLocale();
	const notation = useToothNotation();
	const today = useToday();
	const requestConfirmation = useConfirmation();
	const { mutate: markTeethMissing } = useMarkTeethMissing();
	const { mutate: scheduleCleaning } = useScheduleCleaning();

	async function offerMarkMissing(treatment) {
		const teeth = listExtractedTeeth(treatment, await listTeeth(database));
		if (teeth.length === 0) return;

		const toothNumbers = teeth.map((tooth) => tooth.number);
		const isSingle = teeth.length === 1;
		const teethText = isSingle
			? formatToothTitle(toothNumbers[0], notation)
			: formatToothList(toothNumbers, notation);
		const dateText = formatCalendarDate(treatment.completedDate, locale);
		const hasPendingWork = teeth.some((tooth) => tooth.pendingCount > 0);
		const isConfirmed = await requestConfirmation({
			title: isSingle ? 'Mark this tooth as missing?' : 'Mark these teeth as missing?',
			message: joinParts(
				[
					`${teethText} will show as missing since ${dateText}.`,
					hasPendingWork && 'There is still pending treatment, which will stay pending.',
				],
				' ',
			),
			actionLabel: 'Mark as missing',
			cancelLabel: 'Not now',
		});
		if (isConfirmed) markTeethMissing({ toothNumbers, missingSince: treatment.completedDate });
	}

	async function offerNextCleaning(treatment) {
		const scheduledDate = getNextCleaningDate(treatment, today);
		if (scheduledDate === null || (await hasPendingCleaning(database))) return;

		const isConfirmed = await requestConfirmation({
			title: 'Schedule your next cleaning?',
			message: `It would be due in six months, on ${formatCalendarDate(scheduledDate, locale)}. You can change the date once you have booked.`,
			actionLabel: 'Schedule cleaning',
			cancelLabel: 'Not now',
		});
		if (!isConfirmed) return;
		const { procedureName, procedureType, providerId, toothNumbers } = treatment;
		scheduleCleaning({
			procedureName,
			procedureType,
			providerId,
			toothNumbers,
			scheduledDate,
			status: 'pending',
			currencyCode: locale.currencyCode,
			photos: [],
		});
	}

	return async function offerNextSteps(treatment) {
		// The treatment is saved and the offers are optional, so a failed read only omits them.
		await Promise.allSettled([offerMarkMissing(treatment), offerNextCleaning(treatment)]);
	};
}
