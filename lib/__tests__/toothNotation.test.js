import {
	formatToothList,
	formatToothNumber,
	formatToothTitle,
	getToothName,
} from '@/lib/toothNotation';

describe('formatToothNumber', () => {
	it.each([
		[1, '1', '18', 'UR8'],
		[2, '2', '17', 'UR7'],
		[3, '3', '16', 'UR6'],
		[4, '4', '15', 'UR5'],
		[5, '5', '14', 'UR4'],
		[6, '6', '13', 'UR3'],
		[7, '7', '12', 'UR2'],
		[8, '8', '11', 'UR1'],
		[9, '9', '21', 'UL1'],
		[10, '10', '22', 'UL2'],
		[11, '11', '23', 'UL3'],
		[12, '12', '24', 'UL4'],
		[13, '13', '25', 'UL5'],
		[14, '14', '26', 'UL6'],
		[15, '15', '27', 'UL7'],
		[16, '16', '28', 'UL8'],
		[17, '17', '38', 'LL8'],
		[18, '18', '37', 'LL7'],
		[19, '19', '36', 'LL6'],
		[20, '20', '35', 'LL5'],
		[21, '21', '34', 'LL4'],
		[22, '22', '33', 'LL3'],
		[23, '23', '32', 'LL2'],
		[24, '24', '31', 'LL1'],
		[25, '25', '41', 'LR1'],
		[26, '26', '42', 'LR2'],
		[27, '27', '43', 'LR3'],
		[28, '28', '44', 'LR4'],
		[29, '29', '45', 'LR5'],
		[30, '30', '46', 'LR6'],
		[31, '31', '47', 'LR7'],
		[32, '32', '48', 'LR8'],
	])('formats tooth %i as %s, %s and %s', (toothNumber, universal, fdi, palmer) => {
		expect(formatToothNumber(toothNumber, 'universal')).toBe(universal);
		expect(formatToothNumber(toothNumber, 'fdi')).toBe(fdi);
		expect(formatToothNumber(toothNumber, 'palmer')).toBe(palmer);
	});

	it('rejects a number outside 1 to 32', () => {
		expect(() => formatToothNumber(33, 'fdi')).toThrow('received 33');
	});
});

describe('getToothName', () => {
	it.each([
		[1, 'Upper right third molar'],
		[9, 'Upper left central incisor'],
		[22, 'Lower left canine'],
		[32, 'Lower right third molar'],
	])('names tooth %i "%s"', (toothNumber, expectedName) => {
		expect(getToothName(toothNumber)).toBe(expectedName);
	});
});

describe('formatToothTitle', () => {
	it('prefixes a Universal number with #', () => {
		expect(formatToothTitle(3, 'universal')).toBe('#3 Upper right first molar');
	});

	it('gives an FDI number no prefix', () => {
		expect(formatToothTitle(3, 'fdi')).toBe('16 Upper right first molar');
	});
});

describe('formatToothList', () => {
	it('calls no teeth the whole mouth', () => {
		expect(formatToothList([], 'universal')).toBe('Whole mouth');
	});

	it('joins labels in the given notation', () => {
		expect(formatToothList([3, 4], 'palmer')).toBe('UR6, UR5');
	});

	it('counts the teeth beyond maxLabelCount', () => {
		expect(formatToothList([1, 2, 3, 4], 'universal', 2)).toBe('#1, #2 +2 more');
	});

	it('names a complete arch', () => {
		const toothNumbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16];

		expect(formatToothList(toothNumbers, 'fdi')).toBe('Upper arch');
	});
});
