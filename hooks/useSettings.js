import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { useDatabase } from '@/context/DatabaseContext';
import { getSettings, updateSettings } from '@/database/settings';
import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useQuery } from '@tanstack/react-query';

export function createSettingsQuery(database) {
	return { queryKey: ['settings'], queryFn: () => getSettings(database) };
}

/** Returns the settings, which load before the first screen renders. */
export function useSettings() {
	return useQuery(createSettingsQuery(useDatabase())).data;
}

export function useUpdateSettings() {
	return useWriteMutation(updateSettings, { errorMessage: SAVE_FAILED_MESSAGE });
}
