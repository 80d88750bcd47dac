/**
 * Creates a document picker that returns the file set by `setNextFile`, and cancels otherwise.
 *
 * @param {object} files The fake files service that receives the picked file.
 */
export function createFakeDocumentPicker(files) {
	let nextFile = null;

	return {
		async pickFile() {
			const pickedFile = nextFile;
			nextFile = null;
			return pickedFile;
		},

		/** Stores `content` (bytes or text) outside the app's directories, for the next pick. */
		setNextFile(
			content,
			{ uri = 'content://picker/backup.dentalbackup', mimeType = 'application/octet-stream' } = {},
		) {
			const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
			files.setFileBytes(uri, bytes);
			nextFile = { uri, sizeBytes: bytes.length, mimeType };
		},
	};
}
