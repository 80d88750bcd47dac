const CHUNK_LENGTH = 8192;

/** Encodes bytes with APIs that both Node and browsers have. */
export function encodeBase64(bytes) {
	let binaryText = '';
	for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
		binaryText += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
	}
	return btoa(binaryText);
}

/** Decodes as iOS does: it skips invalid characters and throws on an impossible length. */
export function decodeBase64(text) {
	const binaryText = atob(text.replace(/[^A-Za-z0-9+/=]/g, ''));
	return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}
