import { createPrinterService } from '@/services/printer';
import { printToFileAsync } from 'expo-print';

jest.mock('expo-print', () => ({
	printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 2 })),
}));

const A4_DOCUMENT = { html: '<h1>Summary</h1>', width: 595, height: 842 };
const printer = createPrinterService();

describe('createPdf', () => {
	it('returns the URI of the PDF', async () => {
		expect(await printer.createPdf(A4_DOCUMENT)).toBe('file:///cache/Print/1.pdf');
	});

	it('prints on the requested page size, with half-inch margins', async () => {
		await printer.createPdf(A4_DOCUMENT);

		expect(printToFileAsync).toHaveBeenLastCalledWith({
			...A4_DOCUMENT,
			margins: { top: 36, right: 36, bottom: 36, left: 36 },
		});
	});
});
