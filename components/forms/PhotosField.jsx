import FieldFrame from '@/components/forms/FieldFrame';
import PhotoGrid from '@/components/photos/PhotoGrid';
import PhotoSourceSheet from '@/components/photos/PhotoSourceSheet';
import PhotoViewer from '@/components/photos/PhotoViewer';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useFormScreen } from '@/context/FormScreenContext';
import { useServices } from '@/context/ServicesContext';
import { usePhotoDraft } from '@/hooks/usePhotoDraft';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

const LIMIT_MESSAGE = `You have reached the limit of ${MAX_PHOTO_COUNT} photos. Delete one to add another.`;

// There is no progress yet while the picker loads the chosen photos, which can take seconds.
function formatProgress(progress) {
	return progress
		? `Adding photo ${progress.index + 1} of ${progress.totalCount}`
		: 'Getting photos';
}

/** The photos of a treatment or referral. Additions and deletions take effect on Save. */
export default function PhotosField({ hint }) {
	const { haptics } = useServices();
	const { setIsFieldBusy } = useFormScreen();
	const requestConfirmation = useConfirmation();
	const { photos, error, addPhoto, removePhoto } = usePhotoDraft();
	const { importPhotos, isImporting, progress, errorMessage } = usePhotoImport(addPhoto);
	const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
	const [viewerIndex, setViewerIndex] = useState(null);
	const remainingCount = MAX_PHOTO_COUNT - photos.length;

	useEffect(() => setIsFieldBusy(isImporting), [isImporting, setIsFieldBusy]);

	async function confirmDelete(index) {
		const isConfirmed = await requestConfirmation({
			title: `Delete photo ${index + 1}?`,
			message: 'It will be removed from this record when you save.',
			actionLabel: 'Delete photo',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		removePhoto(photos[index]);
		if (viewerIndex === null) return;
		setViewerIndex(photos.length === 1 ? null : Math.min(index, photos.length - 2));
	}

	function openViewer(index) {
		Keyboard.dismiss();
		setViewerIndex(index);
	}

	function handleLongPress(index) {
		haptics.playLongPress();
		confirmDelete(index);
	}

	function importFromSource(source) {
		setIsSourceSheetOpen(false);
		importPhotos(source, remainingCount);
	}

	return (
		<FieldFrame
			name="photos"
			label="Photos"
			error={error}
			hint={remainingCount > 0 ? hint : LIMIT_MESSAGE}
		>
			<View className="gap-2.5">
				{photos.length > 0 && (
					<PhotoGrid photos={photos} onPhotoPress={openViewer} onPhotoLongPress={handleLongPress} />
				)}
				{progress && (
					<ProgressBar label="Adding photos" fraction={progress.index / progress.totalCount} />
				)}
				{errorMessage && <Notice tone="destructive" message={errorMessage} />}
				<Button
					label={isImporting ? formatProgress(progress) : 'Add photo'}
					icon="camera"
					variant="tinted"
					isBusy={isImporting}
					disabled={remainingCount <= 0}
					onPress={() => setIsSourceSheetOpen(true)}
				/>
			</View>
			{isSourceSheetOpen && (
				<PhotoSourceSheet
					remainingCount={remainingCount}
					onChoose={importFromSource}
					onClose={() => setIsSourceSheetOpen(false)}
				/>
			)}
			{photos[viewerIndex] && (
				<PhotoViewer
					photos={photos}
					index={viewerIndex}
					onIndexChange={setViewerIndex}
					onDelete={confirmDelete}
				/>
			)}
		</FieldFrame>
	);
}
