import { createMissingSinceSchema, toothNoteSchema } from '@/schemas/tooth';

describe('createMissingSinceSchema', () => {
	const schema = createMissingSinceSchema('2027-01-10');

	it.each([null, '2027', '2012-05', '2027-01-10'])('accepts %s', (value) => {
		expect(schema.parse(value)).toBe(value);
	});

	it('rejects a period that starts after today', () => {
		expect(schema.safeParse('2027-02').error.issues[0].message).toBe(
			'Choose today or an earlier date.',
		);
	});
});

describe('toothNoteSchema', () => {
	it('converts a blank note to null', () => {
		expect(toothNoteSchema.parse({ note: ' \n' })).toEqual({ note: null });
	});
});
