import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

function createSubdirectory(rootPath, name) {
	const uri = `${pathToFileURL(rootPath).href}/${name}/`;
	fs.mkdirSync(fileURLToPath(uri), { recursive: true });
	return uri;
}

/**
 * Creates a files service over Node's `fs`, with the behaviour of `services/files.js`.
 *
 * @param {string} rootPath The directory that holds the document and cache directories.
 */
export function createNodeFiles(rootPath) {
	return {
		documentDirectory: createSubdirectory(rootPath, 'documents'),
		cacheDirectory: createSubdirectory(rootPath, 'cache'),
		getDisplayUri: (uri) => uri,

		async getAvailableBytes() {
			const { bavail, bsize } = fs.statfsSync(rootPath);
			return bavail * bsize;
		},
		async createDirectory(uri) {
			fs.mkdirSync(new URL(uri), { recursive: true });
		},
		async listFileNames(uri) {
			if (!fs.existsSync(new URL(uri))) return [];
			const entries = fs.readdirSync(new URL(uri), { withFileTypes: true });
			return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
		},
		deleteEntry: async (uri) => fs.rmSync(new URL(uri), { recursive: true, force: true }),
		async getFileSize(uri) {
			const stats = fs.statSync(new URL(uri), { throwIfNoEntry: false });
			return stats?.isFile() ? stats.size : null;
		},
		async moveFile(fromUri, toUri) {
			// Unlike renameSync, linkSync fails when the destination exists.
			fs.linkSync(new URL(fromUri), new URL(toUri));
			fs.unlinkSync(new URL(fromUri));
		},
		async copyFile(fromUri, toUri) {
			fs.copyFileSync(new URL(fromUri), new URL(toUri), fs.constants.COPYFILE_EXCL);
		},

		readBase64: async (uri) => fs.readFileSync(new URL(uri), 'base64'),
		readText: async (uri) => fs.readFileSync(new URL(uri), 'utf8'),
		async readBytes(uri, offset, length) {
			const descriptor = fs.openSync(new URL(uri), 'r');
			try {
				// A Buffer would bring a faster indexOf than the phone has.
				const bytes = new Uint8Array(length);
				return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
			} finally {
				fs.closeSync(descriptor);
			}
		},

		writeBase64: async (uri, text) => fs.writeFileSync(new URL(uri), text, 'base64'),
		writeBytes: async (uri, bytes) => fs.writeFileSync(new URL(uri), bytes),
		appendText: async (uri, text) => fs.appendFileSync(new URL(uri), text),
	};
}

/** Describes a file on disk as the document picker would. */
export function toPickedFile(filePath) {
	return { uri: pathToFileURL(filePath).href, sizeBytes: null, mimeType: null };
}
