export const MAX_PROCEDURE_NAME_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;
/** A provider's name, practice, specialty and phone number. */
export const MAX_PROVIDER_FIELD_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
/** Ten integer digits hold a treatment's price in currencies with a small unit, such as IRR. */
export const MAX_AMOUNT_CENTS = 999_999_999_999;
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_SIDE_PIXELS = 2000;
export const PHOTO_JPEG_QUALITY = 0.8;
export const LIST_PAGE_SIZE = 30;
