import { createRequiredContext } from '@/context/createRequiredContext';

/** `{ showToast(message), showErrorToast(message) }`. */
export const [ToastContext, useToast] = createRequiredContext('ToastContext');
