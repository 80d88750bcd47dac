import { Directory, File, FileMode, Paths } from 'expo-file-system';

function withHandle(file, mode, task) {
	const handle = file.open(mode);
	try {
		return task(handle);
	} finally {
		handle.close();
	}
}

// On a full disk, iOS crashes in File.write with `append`; a handle throws instead.
function writeThroughHandle(uri, mode, bytes) {
	const file = new File(uri);
	if (!file.exists) file.create();
	withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

/**
 * Creates the files service over expo-file-system.
 *
 * Directory URIs end in a slash. A write, move or copy rejects when the destination's directory is
 * absent, and a move or copy also rejects when the destination exists.
 */
export function createFilesService() {
	return {
		documentDirectory: Paths.document.uri,
		cacheDirectory: Paths.cache.uri,
		getDisplayUri: (uri) => uri,
		getAvailableBytes: async () => Paths.availableDiskSpace,

		async createDirectory(uri) {
			new Directory(uri).create({ intermediates: true, idempotent: true });
		},
		async listFileNames(uri) {
			const directory = new Directory(uri);
			const entries = directory.exists ? directory.list() : [];
			return entries.filter((entry) => entry instanceof File).map((file) => file.name);
		},
		async deleteEntry(uri) {
			const entry = uri.endsWith('/') ? new Directory(uri) : new File(uri);
			if (entry.exists) entry.delete();
		},
		async getFileSize(uri) {
			const file = new File(uri);
			return file.exists ? file.size : null;
		},
		moveFile: async (fromUri, toUri) => new File(fromUri).move(new File(toUri)),
		copyFile: async (fromUri, toUri) => new File(fromUri).copy(new File(toUri)),

		readBase64: async (uri) => new File(uri).base64(),
		readText: async (uri) => new File(uri).text(),
		async readBytes(uri, offset, length) {
			return withHandle(new File(uri), FileMode.ReadOnly, (handle) => {
				handle.offset = offset;
				return handle.readBytes(length);
			});
		},

		writeBase64: async (uri, text) => new File(uri).write(text, { encoding: 'base64' }),
		writeBytes: async (uri, bytes) => writeThroughHandle(uri, FileMode.Truncate, bytes),
		async appendText(uri, text) {
			writeThroughHandle(uri, FileMode.Append, new TextEncoder().encode(text));
		},
	};
}
