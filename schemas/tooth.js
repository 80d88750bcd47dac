import { notesField } from '@/schemas/fields';
import { createOptionalTextInput, createPastDateInput } from '@/schemas/formFields';
import * as z from 'zod/mini';

/** Validates the text of a tooth's note. The output is null for a blank note. */
export const toothNoteSchema = createOptionalTextInput(notesField);

/**
 * Creates the schema of the optional, possibly approximate, date since which a tooth is missing.
 * @param {string} today `YYYY-MM-DD`.
 * @returns {z.ZodMiniType}
 */
export function createMissingSinceSchema(today) {
	return z.nullable(createPastDateInput(today));
}
