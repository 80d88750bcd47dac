import { createRequiredContext } from '@/context/createRequiredContext';

/** `registerOverlay()` counts a dialog, sheet or viewer as open until its result is called. */
export const [OverlayContext, useOverlayRegistration] = createRequiredContext('OverlayContext');
