import { createDocumentPickerService } from '@/services/documentPicker';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickWithResult(result) {
	getDocumentAsync.mockResolvedValue(result);
	return createDocumentPickerService().pickFile();
}

function pickStoredFile(details) {
	const file = new File(Paths.document, 'picked.json');
	file.write('{}');
	return pickWithResult({ canceled: false, assets: [{ uri: file.uri, ...details }] });
}

describe('pickFile', () => {
	it("returns the picked file's size and type", async () => {
		const pickedFile = await pickStoredFile({ size: 2, mimeType: 'text/plain' });

		expect(pickedFile).toMatchObject({ sizeBytes: 2, mimeType: 'text/plain' });
	});

	it('returns null for the details that a provider omits', async () => {
		expect(await pickStoredFile()).toMatchObject({ sizeBytes: null, mimeType: null });
	});

	it("moves the system's copy into the cache on iOS, and never Android's original", async () => {
		const { uri } = await pickStoredFile();

		const expectedUris = {
			ios: 'file:///mock/cache/DocumentPicker/picked',
			android: 'file:///mock/document/picked.json',
		};
		expect(uri).toBe(expectedUris[Platform.OS]);
		expect(new File(uri).textSync()).toBe('{}');
	});

	it('returns null on cancel', async () => {
		expect(await pickWithResult({ canceled: true, assets: null })).toBeNull();
	});

	it('offers every type, and makes no copy on the main thread', async () => {
		await pickWithResult({ canceled: true, assets: null });

		expect(getDocumentAsync).toHaveBeenLastCalledWith({
			type: '*/*',
			copyToCacheDirectory: false,
		});
	});
});
