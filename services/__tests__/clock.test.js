import { createClockService } from '@/services/clock';

afterEach(() => jest.useRealTimers());

describe('getNow', () => {
	it('follows the wall clock', () => {
		const clock = createClockService();

		jest.useFakeTimers({ now: new Date('2027-01-18T09:30:00Z') });

		expect(clock.getNow().toISOString()).toBe('2027-01-18T09:30:00.000Z');
	});
});
