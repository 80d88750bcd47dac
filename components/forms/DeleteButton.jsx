import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useDetailHost } from '@/context/DetailHostContext';
import { formatCount } from '@/lib/text';

/** Asks, deletes `record` through the `deletion` mutation, then closes the form. */
export default function DeleteButton({ noun, recordName, record, deletion, disabled }) {
	const { finishEditing } = useDetailHost();
	const requestConfirmation = useConfirmation();
	const label = `Delete ${noun}`;

	async function confirmDelete() {
		const photosText = record.photoCount
			? ` and its ${formatCount(record.photoCount, 'photo')}`
			: '';
		const isConfirmed = await requestConfirmation({
			title: `Delete this ${noun}?`,
			message: `${recordName}${photosText} will be removed from your records. This cannot be undone.`,
			actionLabel: label,
			isDestructive: true,
		});
		if (isConfirmed) deletion.mutate(record, { onSuccess: () => finishEditing() });
	}

	return (
		<Button
			label={label}
			icon="trash-2"
			variant="destructive"
			isBusy={deletion.isPending}
			disabled={disabled}
			className="mt-2"
			onPress={confirmDelete}
		/>
	);
}
