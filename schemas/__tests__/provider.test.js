import { getFieldErrors } from '@/schemas/__tests__/getFieldErrors';
import { providerSchema, toProviderFormValues } from '@/schemas/provider';

describe('providerSchema', () => {
	it('converts blank optional fields to null', () => {
		const values = toProviderFormValues({ name: ' Riverside Dental ', practice: '  ' });

		expect(providerSchema.parse(values)).toEqual({
			name: 'Riverside Dental',
			practice: null,
			specialty: null,
			phone: null,
			notes: null,
		});
	});

	it('accepts a phone number in any format', () => {
		const values = toProviderFormValues({ name: 'Clinic', phone: '030/12 34-5 (reception)' });

		expect(providerSchema.parse(values).phone).toBe('030/12 34-5 (reception)');
	});

	it.each([
		['   ', 'Enter the name of the provider.'],
		['a'.repeat(201), 'Use at most 200 characters.'],
	])('rejects an invalid name (case %#)', (name, message) => {
		expect(getFieldErrors(providerSchema, toProviderFormValues({ name }))).toEqual({
			name: message,
		});
	});
});
