const TOOTH_COUNT = 32;

/** Universal numbers, 1 to 32. */
export const TOOTH_NUMBERS = Array.from({ length: TOOTH_COUNT }, (_, index) => index + 1);
export const UPPER_TOOTH_NUMBERS = TOOTH_NUMBERS.slice(0, TOOTH_COUNT / 2);
export const LOWER_TOOTH_NUMBERS = TOOTH_NUMBERS.slice(TOOTH_COUNT / 2);

/** Ordered from the midline to the back of a quadrant. */
export const TOOTH_KINDS = [
	'central incisor',
	'lateral incisor',
	'canine',
	'first premolar',
	'second premolar',
	'first molar',
	'second molar',
	'third molar',
];

/** In Universal order. `side` is the patient's own; the index plus one is the FDI quadrant. */
export const QUADRANTS = [
	{ arch: 'upper', side: 'right', name: 'Upper right', palmerPrefix: 'UR' },
	{ arch: 'upper', side: 'left', name: 'Upper left', palmerPrefix: 'UL' },
	{ arch: 'lower', side: 'left', name: 'Lower left', palmerPrefix: 'LL' },
	{ arch: 'lower', side: 'right', name: 'Lower right', palmerPrefix: 'LR' },
];
