export const SAVE_FAILED_MESSAGE = 'Could not save, try again';
export const DELETE_FAILED_MESSAGE = 'Could not delete, try again';
