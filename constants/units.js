export const CENTS_PER_UNIT = 100;
export const MEGABYTE = 1_000_000;
