import { DELETE_FAILED_MESSAGE } from '@/constants/messages';
import {
	countReferralsByCategory,
	deleteReferral,
	getReferral,
	listReferrals,
	saveReferral,
} from '@/database/referrals';
import { useDatabaseQuery, usePagedDatabaseQuery, useRecordQuery } from '@/hooks/useDatabaseQuery';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { keepPreviousData } from '@tanstack/react-query';

export function useReferral(id) {
	return useRecordQuery('referral', getReferral, id);
}

/** @param {{ search?: object, toothNumber?: number }} filter */
export function useReferrals(filter) {
	return usePagedDatabaseQuery('referrals', listReferrals, filter);
}

/** @param {{ search?: object }} filter */
export function useReferralCounts(filter) {
	const options = { placeholderData: keepPreviousData };
	return useDatabaseQuery('referralCounts', countReferralsByCategory, filter, options);
}

export function useSaveReferral() {
	return useWriteMutation(saveReferral, { successMessage: 'Referral saved' });
}

/** Takes the referral. */
export function useDeleteReferral() {
	return useWriteMutation((database, { id }) => deleteReferral(database, id), {
		successMessage: 'Referral deleted',
		errorMessage: DELETE_FAILED_MESSAGE,
	});
}
