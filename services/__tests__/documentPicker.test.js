import { createDocumentPickerService } from '@/services/documentPicker';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickWithResult(result) {
	getDocumentAsync.mockResolvedValue(result);
	return createDocumentPickerService().pickFile();
}

describe('pickFile', () => {
	it('returns the picked file', async () => {
		const assets = [{ uri: 'content://a/1', name: 'a.json', size: 12, mimeType: 'text/plain' }];

		expect(await pickWithResult({ canceled: false, assets })).toEqual({
			uri: 'content://a/1',
			sizeBytes: 12,
			mimeType: 'text/plain',
		});
	});

	it('returns null for the details that a provider omits', async () => {
		const assets = [{ uri: 'content://a/1', name: 'a.json' }];

		expect(await pickWithResult({ canceled: false, assets })).toEqual({
			uri: 'content://a/1',
			sizeBytes: null,
			mimeType: null,
		});
	});

	it('returns null on cancel', async () => {
		expect(await pickWithResult({ canceled: true, assets: null })).toBeNull();
	});

	it('offers every type, and lets the picker copy only on iOS', async () => {
		await pickWithResult({ canceled: true, assets: null });

		expect(getDocumentAsync).toHaveBeenLastCalledWith({
			type: '*/*',
			copyToCacheDirectory: { ios: true, android: false }[Platform.OS],
		});
	});
});
