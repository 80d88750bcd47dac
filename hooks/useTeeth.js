import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { listRestorations, listTeeth, markTeethMissing, updateTooth } from '@/database/teeth';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { buildChartTeeth } from '@/lib/toothStatus';

async function readChartTeeth(database) {
	const [teeth, restorations] = await Promise.all([
		listTeeth(database),
		listRestorations(database),
	]);
	return buildChartTeeth(teeth, restorations);
}

function writeToothChanges(database, { toothNumber, ...changes }) {
	return updateTooth(database, toothNumber, changes);
}

/** Reads the 32 teeth in Universal order, each with its status and marks. */
export function useChartTeeth() {
	return useDatabaseQuery('chartTeeth', readChartTeeth);
}

/** Reads one of those teeth; `data` is null when no tooth has the number. */
export function useChartTooth(toothNumber) {
	const select = (teeth) => teeth.find((tooth) => tooth.number === toothNumber) ?? null;
	return useDatabaseQuery('chartTeeth', readChartTeeth, undefined, { select });
}

/** Takes `{ toothNumber, isMissing }` or `{ toothNumber, missingSince }`. */
export function useUpdateTooth() {
	return useWriteMutation(writeToothChanges, {
		successMessage: 'Chart updated',
		errorMessage: SAVE_FAILED_MESSAGE,
	});
}

/** Takes `{ toothNumber, note }`. */
export function useSaveToothNote() {
	return useWriteMutation(writeToothChanges, { successMessage: 'Note saved' });
}

/** Takes `{ toothNumbers, missingSince }`. */
export function useMarkTeethMissing() {
	return useWriteMutation(
		(database, { toothNumbers, missingSince }) =>
			markTeethMissing(database, toothNumbers, missingSince),
		{ successMessage: 'Chart updated', errorMessage: SAVE_FAILED_MESSAGE },
	);
}
