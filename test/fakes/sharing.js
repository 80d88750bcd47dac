/** A share sheet that closes at once. Like the real one, it cannot report a cancel. */
export function createFakeSharing(files) {
	let outcome = 'closed';

	const sharing = {
		/** Each entry keeps `bytes`, so that a test can read a file that the app has since deleted. */
		sharedFiles: [],
		async shareFile(uri, options) {
			if (outcome === 'rejected' || (await files.getFileSize(uri)) === null) {
				throw new Error(`Cannot share the file at uri ${uri}`);
			}
			sharing.sharedFiles.push({ uri, ...options, bytes: files.getFileBytes(uri) });
		},
		/** @param {'closed' | 'rejected'} nextOutcome */
		setOutcome(nextOutcome) {
			outcome = nextOutcome;
		},
	};
	return sharing;
}
