import { createRequiredContext } from '@/context/createRequiredContext';

/** The chosen tooth notation. Every list row reads it, and a context costs less than a query. */
export const [ToothNotationContext, useToothNotation] =
	createRequiredContext('ToothNotationContext');
