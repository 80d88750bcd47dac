import { DELETE_FAILED_MESSAGE } from '@/constants/messages';
import { deleteProvider, getProvider, listProviders, saveProvider } from '@/database/providers';
import { useDatabaseQuery, useRecordQuery } from '@/hooks/useDatabaseQuery';
import { useWriteMutation } from '@/hooks/useWriteMutation';

export function useProviders() {
	return useDatabaseQuery('providers', listProviders);
}

export function useProvider(id) {
	return useRecordQuery('provider', getProvider, id);
}

export function useSaveProvider() {
	return useWriteMutation(saveProvider, { successMessage: 'Provider saved' });
}

/** Takes the provider. */
export function useDeleteProvider() {
	return useWriteMutation((database, { id }) => deleteProvider(database, id), {
		successMessage: 'Provider deleted',
		errorMessage: DELETE_FAILED_MESSAGE,
	});
}
