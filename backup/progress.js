import { BackupError } from '@/backup/errors';

const YIELD_INTERVAL_BYTES = 4_000_000;

/**
 * Creates the progress counter of one operation.
 *
 * @param {number} totalBytes
 * @param {{ onProgress?: (fraction: number) => void, signal?: { aborted: boolean } }} options
 * @returns {{ advance: (byteCount: number) => Promise<void>, finish: () => Promise<void> }} Both
 *   reject with CANCELLED once `signal` is aborted.
 */
export function createProgress(totalBytes, { onProgress, signal }) {
	let completedBytes = 0;
	let lastYieldBytes = 0;

	function reportFraction(fraction) {
		if (signal?.aborted) throw new BackupError('CANCELLED');
		onProgress?.(fraction);
	}

	return {
		async advance(byteCount) {
			completedBytes += byteCount;
			// File calls block the JavaScript thread; only a timer lets a frame or a press through.
			if (completedBytes - lastYieldBytes >= YIELD_INTERVAL_BYTES) {
				lastYieldBytes = completedBytes;
				await new Promise((resolve) => setTimeout(resolve, 0));
			}
			reportFraction(completedBytes / Math.max(totalBytes, 1));
		},
		finish: async () => reportFraction(1),
	};
}
