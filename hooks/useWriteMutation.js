import { useDatabase } from '@/context/DatabaseContext';
import { useToast } from '@/context/ToastContext';
import { useMutation, useQueryClient } from '@tanstack/react-query';

/**
 * Runs a database write, then refreshes every open screen. Each entity appears in the reads of
 * others (a provider's name in a treatment row, a treatment in the chart), so all queries refresh.
 * @param {(database: object, variables: any) => Promise<any>} write
 * @param {{ successMessage?: string, errorMessage?: string }} [messages] Shown as toasts. A caller
 *   that gives no errorMessage shows the failure itself.
 */
export function useWriteMutation(write, { successMessage, errorMessage } = {}) {
	const database = useDatabase();
	const queryClient = useQueryClient();
	const { showToast, showErrorToast } = useToast();

	return useMutation({
		mutationFn: (variables) => write(database, variables),
		onSuccess: async () => {
			// A closed screen must not reopen on its outdated data.
			queryClient.removeQueries({ type: 'inactive' });
			await queryClient.invalidateQueries();
			if (successMessage) showToast(successMessage);
		},
		onError: () => {
			if (errorMessage) showErrorToast(errorMessage);
		},
	});
}
