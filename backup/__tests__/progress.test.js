import { createProgress } from '@/backup/progress';

describe('createProgress', () => {
	it('reports the completed fraction', async () => {
		const onProgress = jest.fn();
		const progress = createProgress(200, { onProgress });

		await progress.advance(50);
		await progress.advance(100);

		expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
	});

	it('reports a number when there are no bytes', async () => {
		const onProgress = jest.fn();

		await createProgress(0, { onProgress }).advance(0);

		expect(onProgress).toHaveBeenCalledWith(0);
	});

	it('lets a queued cancel run during a long operation', async () => {
		const controller = new AbortController();
		const progress = createProgress(100_000_000, { signal: controller.signal });
		setTimeout(() => controller.abort(), 0);

		await expect(progress.advance(4_000_000)).rejects.toMatchObject({ code: 'CANCELLED' });
	});
});
