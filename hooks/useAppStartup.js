import { openStorage } from '@/backup/openStorage';
import { FONT_FAMILIES } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { createSettingsQuery } from '@/hooks/useSettings';
import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

const FONT_SOURCES = {
	[FONT_FAMILIES.regular]: Inter_400Regular,
	[FONT_FAMILIES.medium]: Inter_500Medium,
	[FONT_FAMILIES.semibold]: Inter_600SemiBold,
	...Feather.font,
};

// Data changes only through this app's writes, and the default network mode pauses when offline.
const QUERY_DEFAULTS = {
	queries: { networkMode: 'always', staleTime: Infinity, retry: false },
	mutations: { networkMode: 'always' },
};

async function loadStorage(services) {
	const database = await openStorage(services);
	const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
	await queryClient.fetchQuery(createSettingsQuery(database));
	return { database, queryClient };
}

/**
 * Loads what the first screen needs: fonts, the database and the settings.
 * A font that fails to load leaves the system font in place.
 * @returns {{ isLoading: boolean, storage?: object, error?: Error, retry: () => void }}
 */
export function useAppStartup() {
	const services = useServices();
	const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
	const [result, setResult] = useState(null);

	useEffect(() => {
		if (result !== null) return;
		loadStorage(services).then(
			(storage) => setResult({ storage }),
			(error) => setResult({ error }),
		);
	}, [result, services]);

	return {
		...result,
		isLoading: result === null || !(areFontsLoaded || fontError),
		retry: () => setResult(null),
	};
}
