const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const DIGIT_FOUR = 0x34;

// Matches `"dataBase64":` with any whitespace, and with each letter literal or as a \u escape.
const PHOTO_KEY_PATTERN = new RegExp(
	`^"${[...'dataBase64']
		.map((letter) => `(?:${letter}|\\\\u00${letter.charCodeAt(0).toString(16)})`)
		.join('')}"\\s*:\\s*$`,
);

function isEscaped(chunk, index, searchStart) {
	let runStart = index;
	while (runStart > searchStart && chunk[runStart - 1] === BACKSLASH) runStart -= 1;
	return (index - runStart) % 2 === 1;
}

/**
 * Creates a scanner that separates the photo data of a UTF-8 JSON document from the remainder.
 *
 * The remainder is the document with each `dataBase64` string replaced by its index in
 * `photoRanges`, which holds the byte offsets of the string's content. The scanner visits only the
 * quotes, through the native `indexOf`, and leaves all validation to `JSON.parse`.
 */
export function createPhotoDataScanner() {
	const encoder = new TextEncoder();
	const decoder = new TextDecoder();
	const photoRanges = [];
	let remainder = new Uint8Array(0);
	let remainderLength = 0;
	let chunkOffset = 0;
	let closedPhotoBytes = 0;
	let isFirstByteEscaped = false;
	let isInString = false;
	let photoStart = null;
	let stringStart = 0;
	let mayBePhotoKey = false;

	function appendToRemainder(bytes) {
		const requiredLength = remainderLength + bytes.length;
		if (requiredLength > remainder.length) {
			const previous = remainder;
			remainder = new Uint8Array(requiredLength * 2);
			remainder.set(previous);
		}
		remainder.set(bytes, remainderLength);
		remainderLength = requiredLength;
	}

	function isAfterPhotoKey() {
		return PHOTO_KEY_PATTERN.test(decoder.decode(remainder.subarray(stringStart, remainderLength)));
	}

	function scanChunk(chunk) {
		const searchStart = isFirstByteEscaped ? 1 : 0;
		let copyStart = 0;

		let index = chunk.indexOf(QUOTE, searchStart);
		for (; index !== -1; index = chunk.indexOf(QUOTE, index + 1)) {
			if (isEscaped(chunk, index, searchStart)) continue;
			isInString = !isInString;

			if (isInString) {
				if (mayBePhotoKey) {
					appendToRemainder(chunk.subarray(copyStart, index));
					copyStart = index;
					if (isAfterPhotoKey()) photoStart = chunkOffset + index + 1;
				}
				stringStart = remainderLength + index - copyStart;
			} else if (photoStart === null) {
				// Every spelling of the key ends in "4", so most strings are never decoded.
				mayBePhotoKey = index === 0 || chunk[index - 1] === DIGIT_FOUR;
			} else {
				appendToRemainder(encoder.encode(`"${photoRanges.length}"`));
				photoRanges.push({ start: photoStart, end: chunkOffset + index });
				closedPhotoBytes += chunkOffset + index - photoStart;
				photoStart = null;
				mayBePhotoKey = false;
				copyStart = index + 1;
			}
		}

		if (photoStart === null) appendToRemainder(chunk.subarray(copyStart));
		isFirstByteEscaped = isEscaped(chunk, chunk.length, searchStart);
		chunkOffset += chunk.length;
	}

	return {
		/** Takes the next bytes of the document, which must not be empty. */
		scanChunk,
		photoRanges,
		getRemainder: () => remainder.subarray(0, remainderLength),
		isInString: () => isInString,
		/** Returns the bytes so far outside photo data, and inside photo data that is still open. */
		getByteCounts() {
			const openPhotoBytes = photoStart === null ? 0 : chunkOffset - photoStart;
			return { recordBytes: chunkOffset - closedPhotoBytes - openPhotoBytes, openPhotoBytes };
		},
	};
}
