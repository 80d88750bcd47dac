import { useServices } from '@/context/ServicesContext';
import { useState } from 'react';

/** Returns the device's locale settings, which the formatters in lib/ take. */
export function useLocale() {
	const { locale } = useServices();
	const [settings] = useState(() => locale.getSettings());
	return settings;
}
