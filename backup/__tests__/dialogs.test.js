import { createDialogs } from '@/backup/flows/dialogs';
import { createFakeServices } from '@/test/fakes';

describe('runWithProgress', () => {
	it('renders at most once in 150 ms, however often the task reports', async () => {
		jest.useFakeTimers();
		const fractions = [];
		const dialogs = createDialogs(({ fraction }) => fractions.push(fraction), createFakeServices());

		await dialogs.runWithProgress({}, async ({ onProgress }) => {
			for (let step = 1; step <= 400; step += 1) {
				onProgress(step / 1000);
				jest.advanceTimersByTime(1);
			}
		});

		expect(fractions).toEqual([0, 0.001, 0.151, 0.301]);
	});
});
