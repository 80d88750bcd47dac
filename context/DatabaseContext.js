import { createRequiredContext } from '@/context/createRequiredContext';

/** The open database, which every repository function takes. */
export const [DatabaseContext, useDatabase] = createRequiredContext('DatabaseContext');
