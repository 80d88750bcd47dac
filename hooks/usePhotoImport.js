import { useDatabase } from '@/context/DatabaseContext';
import { useServices } from '@/context/ServicesContext';
import { deleteUnreferencedPhotoFiles } from '@/database/photoFiles';
import { usePermissionNotice } from '@/hooks/usePermissionNotice';
import { importPhoto } from '@/lib/photoImport';
import { formatCount } from '@/lib/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

const PERMISSION_TEXT = {
	camera: [
		'Camera access is off',
		'Dentary needs the camera to photograph letters and X-rays. You can allow it in your device’s settings.',
	],
	library: [
		'Photo access is off',
		'Dentary needs access to attach the photos you choose. You can allow it in your device’s settings.',
	],
};

/**
 * Adds photos to a form's draft, one at a time. When the form unmounts, the files of the photos
 * that were not saved are deleted.
 * @param {(photo: object) => void} onPhotoAdded
 * @returns {{ importPhotos: (source: 'camera' | 'library', maxCount: number) => void,
 *   isImporting: boolean, progress: ?{ index: number, totalCount: number }, errorMessage: ?string }}
 */
export function usePhotoImport(onPhotoAdded) {
	const services = useServices();
	const database = useDatabase();
	const showPermissionNotice = usePermissionNotice();
	const [progress, setProgress] = useState(null);
	const draftRef = useRef({ fileNames: [], isClosed: false });

	useEffect(() => {
		const draft = draftRef.current;
		draft.isClosed = false;
		return () => {
			draft.isClosed = true;
			deleteUnreferencedPhotoFiles(database, draft.fileNames);
		};
	}, [database]);

	async function importAll(uris) {
		const draft = draftRef.current;
		let failedCount = 0;
		for (const [index, uri] of uris.entries()) {
			setProgress({ index, totalCount: uris.length });
			const photo = await importPhoto(services, uri).catch(() => null);
			if (draft.isClosed) {
				if (photo) await deleteUnreferencedPhotoFiles(database, [photo.fileName]);
				break;
			}
			if (photo) {
				draft.fileNames.push(photo.fileName);
				onPhotoAdded(photo);
			} else {
				failedCount += 1;
			}
		}
		return { failedCount, addedCount: uris.length - failedCount };
	}

	const { mutate, data, isError, isPending } = useMutation({
		mutationFn: async ({ source, maxCount }) => {
			const { imagePicker } = services;
			const { status, uris } =
				source === 'camera'
					? await imagePicker.takePhoto()
					: await imagePicker.pickPhotos(maxCount);
			if (status === 'denied') showPermissionNotice(...PERMISSION_TEXT[source]);
			return importAll(uris.slice(0, maxCount));
		},
		onSettled: () => setProgress(null),
	});

	function getErrorMessage() {
		if (isError) return 'Could not open the camera or your photos. Try again.';
		if (!data?.failedCount) return null;
		const nextStep = data.addedCount > 0 ? 'The rest were kept.' : 'Try another.';
		return `${formatCount(data.failedCount, 'photo')} could not be added. ${nextStep}`;
	}

	return {
		importPhotos: (source, maxCount) => mutate({ source, maxCount }),
		isImporting: isPending,
		progress,
		errorMessage: getErrorMessage(),
	};
}
