/** The `id` route parameter of a form that creates a record. */
export const NEW_RECORD_ID = 'new';
