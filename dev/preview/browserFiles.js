/** Opens the browser's file chooser. Resolves to the chosen files; none on cancel. */
export function chooseFiles({ accept = '', multiple = false }) {
	return new Promise((resolve) => {
		const input = Object.assign(document.createElement('input'), {
			type: 'file',
			accept,
			multiple,
		});
		input.addEventListener('change', () => resolve([...input.files]));
		input.addEventListener('cancel', () => resolve([]));
		input.click();
	});
}

export function downloadBytes(bytes, fileName, mimeType) {
	const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
	Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function readBlobBytes(blob) {
	return new Uint8Array(await blob.arrayBuffer());
}
