import { createRequiredContext } from '@/context/createRequiredContext';

/**
 * Whatever shows a form or detail: a stack route, or the pane beside a list.
 * - `closeDetail()` leaves, asking first when the draft has changes.
 * - `finishEditing(savedId)` follows a save, or a delete when `savedId` is absent, and asks nothing.
 * - `selectRecord(id)` shows another record.
 * - `setIsDirty(isDirty)` reports whether the draft has changes.
 * - `isBesideList` is true while the list is visible too.
 */
export const [DetailHostContext, useDetailHost] = createRequiredContext('DetailHostContext');
