import { useServices } from '@/context/ServicesContext';
import { useEffect } from 'react';

/** Hides the splash screen once the calling component has rendered. */
export function useHideSplash() {
	const { splash } = useServices();

	useEffect(() => {
		splash.hide();
	}, [splash]);
}
