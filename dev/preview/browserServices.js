// Each of these extends a fake with what a browser can really do: choose, resize and download files.
import { PHOTO_JPEG_QUALITY } from '@/constants/limits';
import { chooseFiles, downloadBytes, readBlobBytes } from '@/dev/preview/browserFiles';
import { getScaledSize } from '@/lib/photoSize';
import { writeCacheFile } from '@/test/fakes/cacheFiles';
import { createFakeDocumentPicker } from '@/test/fakes/documentPicker';

export function createBrowserImagePicker(files) {
	let isDenied = false;

	async function pickImages(maxCount) {
		if (isDenied) return { status: 'denied', uris: [] };
		const images = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
		const contents = await Promise.all(images.slice(0, maxCount).map(readBlobBytes));
		const uris = contents.map((bytes) => writeCacheFile(files, 'image', bytes));
		return { status: uris.length > 0 ? 'picked' : 'cancelled', uris };
	}

	return {
		takePhoto: () => pickImages(1),
		pickPhotos: pickImages,
		setOutcome(outcome) {
			isDenied = outcome === 'denied';
		},
	};
}

export function createBrowserImageProcessor(files) {
	return {
		async encodeJpeg(sourceUri) {
			// createImageBitmap applies the EXIF orientation.
			const bitmap = await createImageBitmap(new Blob([files.getFileBytes(sourceUri)]));
			const { width, height } = getScaledSize(bitmap);
			const canvas = new OffscreenCanvas(width, height);
			canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
			const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
			return { uri: writeCacheFile(files, 'jpg', await readBlobBytes(blob)), width, height };
		},
	};
}

export function createBrowserDocumentPicker(files) {
	const picker = createFakeDocumentPicker(files);

	return {
		async pickFile() {
			const [file] = await chooseFiles({});
			if (file) picker.setNextFile(await readBlobBytes(file));
			return picker.pickFile();
		},
	};
}

export function createBrowserSharing(files) {
	return {
		async shareFile(uri, { mimeType }) {
			const bytes = files.getFileBytes(uri);
			if (!bytes) throw new Error(`Cannot share the missing file at uri ${uri}`);
			const fileName = decodeURIComponent(uri.split('/').pop());
			// A browser cannot write a PDF, so the printer fake's file holds the HTML that it was given.
			if (mimeType === 'application/pdf') downloadBytes(bytes, `${fileName}.html`, 'text/html');
			else downloadBytes(bytes, fileName, mimeType);
		},
	};
}
