import { useConfirmation } from '@/context/ConfirmationContext';
import { useState } from 'react';

/** Tracks whether a draft has changes; `runGuarded(action)` asks before `action` discards them. */
export function useDraftGuard() {
	const requestConfirmation = useConfirmation();
	const [isDirty, setIsDirty] = useState(false);

	async function runGuarded(action) {
		const mayProceed =
			!isDirty ||
			(await requestConfirmation({
				title: 'Discard your changes?',
				message: 'What you changed in this form has not been saved.',
				actionLabel: 'Discard changes',
				cancelLabel: 'Keep editing',
				isDestructive: true,
			}));
		if (mayProceed) action();
	}

	return { isDirty, setIsDirty, runGuarded };
}
