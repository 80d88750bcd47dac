import { notesField, providerDetailField, providerNameField } from '@/schemas/fields';
import { createOptionalTextInput, createTextInput } from '@/schemas/formFields';
import * as z from 'zod/mini';

/** The provider form's schema. Its output is the input of saveProvider, without `id`. */
export const providerSchema = z.object({
	name: createTextInput(providerNameField),
	practice: createOptionalTextInput(providerDetailField),
	specialty: createOptionalTextInput(providerDetailField),
	phone: createOptionalTextInput(providerDetailField),
	notes: createOptionalTextInput(notesField),
});

/**
 * Converts a stored provider, or the defaults of a new one, to form values.
 * @param {object} [provider] Any field may be absent.
 * @returns {object} Empty text is ''.
 */
export function toProviderFormValues(provider = {}) {
	return {
		name: provider.name ?? '',
		practice: provider.practice ?? '',
		specialty: provider.specialty ?? '',
		phone: provider.phone ?? '',
		notes: provider.notes ?? '',
	};
}
