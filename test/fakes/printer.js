import { writeCacheFile } from '@/test/fakes/cacheFiles';

/** Records each document, and writes its HTML as UTF-8 where the device would write the PDF. */
export function createFakePrinter(files) {
	let outcome = 'created';

	const printer = {
		documents: [],
		async createPdf({ html, width, height }) {
			if (outcome === 'rejected') throw new Error("Printer outcome is set to 'rejected'");
			printer.documents.push({ html, width, height });
			return writeCacheFile(files, 'pdf', new TextEncoder().encode(html));
		},
		/** @param {'created' | 'rejected'} nextOutcome */
		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},
	};
	return printer;
}
