import { useServices } from '@/context/ServicesContext';

/** Returns the device's locale settings, which the formatters in lib/ take. */
export function useLocale() {
	return useServices().locale.getSettings();
}
