import { PRINT_MARGIN } from '@/constants/layout';
import { printToFileAsync } from 'expo-print';

// iOS takes its page margins, in points, from this option. Android takes them from `@page` in `html`.
const IOS_PAGE_MARGINS = {
	top: PRINT_MARGIN,
	right: PRINT_MARGIN,
	bottom: PRINT_MARGIN,
	left: PRINT_MARGIN,
};

export function createPrinterService() {
	return {
		/** Renders `html` on pages of `width` by `height` points, and returns the PDF's cache URI. */
		async createPdf({ html, width, height }) {
			const { uri } = await printToFileAsync({ html, width, height, margins: IOS_PAGE_MARGINS });
			return uri;
		},
	};
}
