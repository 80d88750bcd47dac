export const MAX_PROCEDURE_NAME_LENGTH = 120;
export const MAX_REASON_LENGTH = 500;
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_SIDE_PIXELS = 2000;
export const PHOTO_JPEG_QUALITY = 0.8;
export const LIST_PAGE_SIZE = 30;
