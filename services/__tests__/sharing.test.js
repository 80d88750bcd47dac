import { createSharingService } from '@/services/sharing';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OPTIONS = { mimeType: 'application/pdf', dialogTitle: 'Share summary' };
const sharing = createSharingService();

describe('shareFile', () => {
	it('opens the share sheet with the type and title', async () => {
		await sharing.shareFile('file:///cache/summary.pdf', OPTIONS);

		expect(shareAsync).toHaveBeenCalledWith('file:///cache/summary.pdf', OPTIONS);
	});

	it('rejects when the share sheet cannot open', async () => {
		shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

		await expect(sharing.shareFile('file:///absent.pdf', OPTIONS)).rejects.toThrow(
			'Failed to share the file',
		);
	});
});
