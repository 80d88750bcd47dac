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
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

const LIMIT_MESSAGE = `You have reached the limit of ${MAX_PHOTO_COUNT} photos. Delete one to add another.`;

/** The photos of a treatment or referral. Additions and deletions take effect on Save. */
export default function PhotosField({ hint }) {
	const { haptics } = useServices();
	const { getValues } = useFormContext();
	const { setIsFieldBusy } = useFormScreen();
	const requestConfirmation = useConfirmation();
	const { value: photos, onChange } = useController({ name: 'photos' }).field;
	const { addPhotos, progress, errorMessage } = usePhotoImport((photo) =>
		onChange([...getValues('photos'), photo]),
	);
	const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
	const [viewerIndex, setViewerIndex] = useState(null);
	const remainingCount = MAX_PHOTO_COUNT - photos.length;
	const isImporting = progress !== null;

	useEffect(() => setIsFieldBusy(isImporting), [isImporting, setIsFieldBusy]);

	async function confirmDelete(index) {
		const isConfirmed = await requestConfirmation({
			title: `Delete photo ${index + 1}?`,
			message: 'It will be removed from this record when you save.',
			actionLabel: 'Delete photo',
			isDestructive: true,
		});
		if (!isConfirmed) return;
		const keptPhotos = getValues('photos').filter(({ id }) => id !== photos[index].id);
		onChange(keptPhotos);
		if (viewerIndex === null) return;
		setViewerIndex(keptPhotos.length === 0 ? null : Math.min(index, keptPhotos.length - 1));
	}

	function openViewer(index) {
		Keyboard.dismiss();
		setViewerIndex(index);
	}

	function handleLongPress(index) {
		haptics.playLongPress();
		confirmDelete(index);
	}

	function chooseSource(source) {
		setIsSourceSheetOpen(false);
		addPhotos(source, remainingCount);
	}

	return (
		<FieldFrame name="photos" label="Photos" hint={remainingCount > 0 ? hint : LIMIT_MESSAGE}>
			<View className="gap-2.5">
				{photos.length > 0 && (
					<PhotoGrid photos={photos} onPhotoPress={openViewer} onPhotoLongPress={handleLongPress} />
				)}
				{isImporting && (
					<ProgressBar label="Adding photos" fraction={progress.index / progress.totalCount} />
				)}
				{errorMessage && <Notice tone="destructive" message={errorMessage} />}
				<Button
					label={
						isImporting
							? `Adding photo ${progress.index + 1} of ${progress.totalCount}`
							: 'Add photo'
					}
					icon="camera"
					variant="tinted"
					isBusy={isImporting}
					disabled={remainingCount === 0}
					onPress={() => setIsSourceSheetOpen(true)}
				/>
			</View>
			{isSourceSheetOpen && (
				<PhotoSourceSheet
					remainingCount={remainingCount}
					onChoose={chooseSource}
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
