import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { listToothPhotos } from '@/database/photos';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPhotoUri } from '@/lib/storagePaths';
import { useMutation } from '@tanstack/react-query';

/** Reads the photos of all of a tooth's treatments and referrals. */
export function useToothPhotos(toothNumber) {
	return usePagedDatabaseQuery('toothPhotos', listToothPhotos, { toothNumber });
}

/** Opens the share sheet. Takes the photo. */
export function useSharePhoto() {
	const { files, sharing } = useServices();
	const { showErrorToast } = useToast();

	return useMutation({
		mutationFn: ({ fileName }) =>
			sharing.shareFile(getPhotoUri(files, fileName), {
				mimeType: 'image/jpeg',
				dialogTitle: 'Share photo',
			}),
		onError: () => showErrorToast('Could not share this photo'),
	});
}
