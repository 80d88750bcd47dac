import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * Creates a form over a stored record. When the record changes elsewhere, such as in the list
 * beside the form, the fields that the user has not edited follow it.
 * @param {object} schema The entity's zod schema.
 * @param {object} values The record's form values.
 */
export function useDraftForm(schema, values) {
	return useForm({
		resolver: zodResolver(schema),
		defaultValues: values,
		values,
		resetOptions: { keepDirtyValues: true },
		shouldFocusError: false,
	});
}
