import { createRequiredContext } from '@/context/createRequiredContext';

/**
 * What a field needs from its form screen.
 * - `registerFieldView(name, view)` lets a failed save scroll to the field.
 * - `setIsFieldBusy(isBusy)` holds Save back while the field's value is still being prepared.
 */
export const [FormScreenContext, useFormScreen] = createRequiredContext('FormScreenContext');
