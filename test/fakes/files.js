import { decodeBase64, encodeBase64 } from '@/test/fakes/base64';

const DEFAULT_CAPACITY_BYTES = 64e9;

function getParentUri(uri) {
	return uri.slice(0, uri.lastIndexOf('/', uri.length - 2) + 1);
}

/**
 * Creates an in-memory files service.
 *
 * @param {object} [options]
 * @param {string} [options.documentDirectory]
 * @param {Iterable<[string, Uint8Array]>} [options.initialEntries] Pairs of URI and content.
 * @param {(uri: string, bytes: Uint8Array | null) => void} [options.onChange] Called for each file
 *   that changes; `bytes` is null for a deletion.
 * @param {(bytes: Uint8Array) => string} [options.createDisplayUri] Called once for each content.
 */
export function createFakeFiles({
	documentDirectory = 'file:///documents/',
	initialEntries = [],
	onChange = () => {},
	createDisplayUri = (bytes) => `data:image/jpeg;base64,${encodeBase64(bytes)}`,
} = {}) {
	const cacheDirectory = 'file:///cache/';
	const contents = new Map(initialEntries);
	const directoryUris = new Set();
	const displayUris = new WeakMap();
	const pendingFailures = new Map();
	let capacityBytes = DEFAULT_CAPACITY_BYTES;

	function addDirectory(uri) {
		for (let current = uri; !current.endsWith('//'); current = getParentUri(current)) {
			directoryUris.add(current);
		}
	}

	function getUsedBytes() {
		return [...contents.values()].reduce((total, bytes) => total + bytes.length, 0);
	}

	function readFile(uri) {
		if (!contents.has(uri)) throw new Error(`File ${uri} does not exist`);
		return contents.get(uri);
	}

	function storeFile(uri, bytes) {
		if (!directoryUris.has(getParentUri(uri))) {
			throw new Error(`The directory of ${uri} does not exist`);
		}
		contents.set(uri, bytes);
		onChange(uri, bytes);
	}

	function writeFile(uri, bytes) {
		const addedBytes = bytes.length - (contents.get(uri)?.length ?? 0);
		if (getUsedBytes() + addedBytes > capacityBytes) {
			throw new Error(`No space left on device for ${uri}`);
		}
		storeFile(uri, bytes);
	}

	function deleteFile(uri) {
		if (contents.delete(uri)) onChange(uri, null);
	}

	function assertAbsent(uri) {
		if (contents.has(uri)) throw new Error(`Destination ${uri} already exists`);
	}

	const operations = {
		getAvailableBytes: () => capacityBytes - getUsedBytes(),
		createDirectory: addDirectory,
		listFileNames: (directoryUri) =>
			[...contents.keys()]
				.filter((uri) => getParentUri(uri) === directoryUri)
				.map((uri) => uri.slice(directoryUri.length)),
		deleteEntry(entryUri) {
			const isDeleted = (uri) =>
				entryUri.endsWith('/') ? uri.startsWith(entryUri) : uri === entryUri;
			[...contents.keys()].filter(isDeleted).forEach(deleteFile);
			[...directoryUris].filter(isDeleted).forEach((uri) => directoryUris.delete(uri));
		},
		getFileSize: (uri) => contents.get(uri)?.length ?? null,
		moveFile(fromUri, toUri) {
			assertAbsent(toUri);
			storeFile(toUri, readFile(fromUri));
			deleteFile(fromUri);
		},
		copyFile(fromUri, toUri) {
			assertAbsent(toUri);
			writeFile(toUri, readFile(fromUri));
		},
		readBase64: (uri) => encodeBase64(readFile(uri)),
		// Like iOS, it rejects invalid UTF-8.
		readText: (uri) => new TextDecoder('utf-8', { fatal: true }).decode(readFile(uri)),
		readBytes: (uri, offset, length) => readFile(uri).slice(offset, offset + length),
		writeBase64: (uri, text) => writeFile(uri, decodeBase64(text)),
		writeBytes: (uri, bytes) => writeFile(uri, new Uint8Array(bytes)),
		appendText(uri, text) {
			const previousBytes = contents.get(uri) ?? [];
			const addedBytes = new TextEncoder().encode(text);
			const bytes = new Uint8Array(previousBytes.length + addedBytes.length);
			bytes.set(previousBytes);
			bytes.set(addedBytes, previousBytes.length);
			writeFile(uri, bytes);
		},
	};

	const asyncMethods = Object.entries(operations).map(([methodName, operation]) => [
		methodName,
		async (...parameters) => {
			const failure = pendingFailures.get(methodName);
			if (pendingFailures.delete(methodName)) throw failure;
			return operation(...parameters);
		},
	]);

	[documentDirectory, cacheDirectory, ...[...contents.keys()].map(getParentUri)].forEach(
		addDirectory,
	);

	return {
		...Object.fromEntries(asyncMethods),
		documentDirectory,
		cacheDirectory,
		getDisplayUri(uri) {
			const bytes = contents.get(uri);
			if (!bytes) return uri;
			if (!displayUris.has(bytes)) displayUris.set(bytes, createDisplayUri(bytes));
			return displayUris.get(bytes);
		},

		/** Stores a file, creating its directory. */
		setFileBytes(uri, bytes) {
			addDirectory(getParentUri(uri));
			storeFile(uri, bytes);
		},
		getFileBytes: (uri) => contents.get(uri) ?? null,
		listAllUris: () => [...contents.keys()],
		/** Sets the free space. Writes use it up, and reject when it runs out. */
		setAvailableBytes(availableBytes) {
			capacityBytes = getUsedBytes() + availableBytes;
		},
		/** Makes the next call of the named method reject. */
		failNextCall(methodName, error = new Error(`Injected failure of ${methodName}`)) {
			pendingFailures.set(methodName, error);
		},
	};
}
