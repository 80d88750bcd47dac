import { createRequiredContext } from '@/context/createRequiredContext';

/** `requestConfirmation({ title, message, actionLabel, cancelLabel, isDestructive })`, which resolves to a boolean. */
export const [ConfirmationContext, useConfirmation] = createRequiredContext('ConfirmationContext');
