import { createRequiredContext } from '@/context/createRequiredContext';

/** The device capabilities: adapters on a phone, fakes in tests and the preview. */
export const [ServicesContext, useServices] = createRequiredContext('ServicesContext');
