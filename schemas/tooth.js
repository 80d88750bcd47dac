import { notesField } from '@/schemas/fields';
import { createOptionalTextInput, createPastDateInput } from '@/schemas/formFields';
import * as z from 'zod/mini';

/** The note form's schema. A blank note becomes null. */
export const toothNoteSchema = z.object({ note: createOptionalTextInput(notesField) });

/**
 * Creates the schema of the optional, possibly approximate, date since which a tooth is missing.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {z.ZodMiniType}
 */
export function createMissingSinceSchema(today) {
	return z.nullable(createPastDateInput(today));
}
