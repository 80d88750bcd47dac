import { classifyFailure } from '@/backup/diskSpace';
import { BackupError } from '@/backup/errors';

// Rendering shares the JavaScript thread with the task.
const PROGRESS_INTERVAL_MS = 150;

/**
 * Creates the dialog steps that a flow awaits. A dialog stays open until the next one replaces it.
 *
 * @param {(dialog: object | null) => void} setDialog Receives the props of FlowDialog.
 * @param {{ clock: object, files: object }} services
 */
export function createDialogs(setDialog, { clock, files }) {
	/** Resolves to the `value` of the chosen action, or to null on cancel. */
	function requestChoice(dialog) {
		return new Promise((resolve) =>
			setDialog({ ...dialog, onChoose: resolve, onCancel: () => resolve(null) }),
		);
	}

	/**
	 * Runs `task({ onProgress, signal })`. Cancel rejects with CANCELLED at once, because the task
	 * may be inside a long native copy; it stops and cleans up afterwards.
	 */
	function runWithProgress(dialog, task) {
		return new Promise((resolve, reject) => {
			const controller = new AbortController();
			let lastRenderTime = -Infinity;

			function onCancel() {
				controller.abort();
				reject(new BackupError('CANCELLED'));
			}

			function onProgress(fraction) {
				const now = clock.getNow().getTime();
				if (now - lastRenderTime < PROGRESS_INTERVAL_MS) return;
				lastRenderTime = now;
				setDialog({ ...dialog, fraction, onCancel });
			}

			setDialog({ ...dialog, fraction: 0, onCancel });
			task({ onProgress, signal: controller.signal }).then(resolve, reject);
		});
	}

	/** Shows the cause of a failure, or the message of `defaultCode`. A cancel shows nothing. */
	async function showFailure(cause, defaultCode) {
		const { code, title, detail } = await classifyFailure(files, cause, defaultCode);
		if (code !== 'CANCELLED') await requestChoice({ title, message: detail, cancelLabel: 'OK' });
	}

	return {
		requestChoice,
		runWithProgress,
		showFailure,
		/** Shows a dialog that cannot be cancelled. */
		showBusy: (dialog) => setDialog({ ...dialog, isBusy: true }),
		close: () => setDialog(null),
	};
}
