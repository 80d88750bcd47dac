import { DELETE_FAILED_MESSAGE, SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useToday } from '@/context/TodayContext';
import {
	countTreatments,
	listCompletedTreatments,
	listHistoryByTooth,
	listPendingTreatments,
	listTreatmentHistory,
} from '@/database/treatmentLists';
import {
	completeTreatment,
	deleteTreatment,
	getTreatment,
	saveTreatment,
} from '@/database/treatments';
import { useDatabaseQuery, usePagedDatabaseQuery, useRecordQuery } from '@/hooks/useDatabaseQuery';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { keepPreviousData } from '@tanstack/react-query';

export function useTreatment(id) {
	return useRecordQuery('treatment', getTreatment, id);
}

export function useTreatmentCounts() {
	// The counts stay on screen while a new day's counts load.
	const options = { placeholderData: keepPreviousData };
	return useDatabaseQuery('treatmentCounts', countTreatments, useToday(), options);
}

/** @param {{ search?: object, toothNumber?: number }} filter */
export function usePendingTreatments(filter) {
	return usePagedDatabaseQuery('pendingTreatments', listPendingTreatments, filter);
}

/** @param {{ toothNumber: number }} filter */
export function useCompletedTreatments(filter) {
	return usePagedDatabaseQuery('completedTreatments', listCompletedTreatments, filter);
}

/** @param {{ search?: object }} filter */
export function useTreatmentHistory(filter) {
	return usePagedDatabaseQuery('treatmentHistory', listTreatmentHistory, filter);
}

/** @param {{ search?: object }} filter */
export function useHistoryByTooth(filter) {
	return usePagedDatabaseQuery('historyByTooth', listHistoryByTooth, filter);
}

export function useSaveTreatment() {
	return useWriteMutation(saveTreatment, { successMessage: 'Treatment saved' });
}

export function useScheduleCleaning() {
	return useWriteMutation(saveTreatment, {
		successMessage: 'Next cleaning scheduled',
		errorMessage: SAVE_FAILED_MESSAGE,
	});
}

/** Takes `{ id, completedDate }`. */
export function useCompleteTreatment() {
	return useWriteMutation(
		(database, { id, completedDate }) => completeTreatment(database, id, completedDate),
		{ successMessage: 'Treatment completed' },
	);
}

/** Takes the treatment. */
export function useDeleteTreatment() {
	return useWriteMutation((database, { id }) => deleteTreatment(database, id), {
		successMessage: 'Treatment deleted',
		errorMessage: DELETE_FAILED_MESSAGE,
	});
}
