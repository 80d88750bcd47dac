import { mergePhotoDraft } from '@/lib/photoDrafts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';

/** Returns a form's `photos` field, kept in step with changes to the stored photos. */
export function usePhotoDraft() {
	const { getValues } = useFormContext();
	const { field, fieldState } = useController({ name: 'photos' });
	const storedPhotos = useFormState().defaultValues.photos;
	const previousPhotosRef = useRef(storedPhotos);

	const mergeStoredPhotos = useEffectEvent(() => {
		const previousPhotos = previousPhotosRef.current;
		previousPhotosRef.current = storedPhotos;
		// An unchanged field already follows the record; see useDraftForm.
		if (previousPhotos === storedPhotos || !fieldState.isDirty) return;
		field.onChange(mergePhotoDraft(getValues('photos'), previousPhotos, storedPhotos));
	});

	useEffect(() => mergeStoredPhotos(), [storedPhotos]);

	return {
		photos: field.value,
		error: fieldState.error,
		addPhoto: (photo) => field.onChange([...getValues('photos'), photo]),
		removePhoto: ({ id }) => field.onChange(getValues('photos').filter((photo) => photo.id !== id)),
	};
}
