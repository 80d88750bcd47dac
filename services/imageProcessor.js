import { PHOTO_JPEG_QUALITY } from '@/constants/limits';
import { getScaledSize } from '@/lib/photoSize';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A decoded 12-megapixel image holds 48 MB of native memory until it is released.
async function withRenderedImage(context, task) {
	const image = await context.renderAsync();
	try {
		return await task(image);
	} finally {
		image.release();
	}
}

// Only the decoded image has the upright size: a file's own width and height ignore its orientation.
function readUprightSize(context) {
	return withRenderedImage(context, ({ width, height }) => ({ width, height }));
}

function saveJpeg(context) {
	return withRenderedImage(context, (image) =>
		image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY }),
	);
}

export function createImageProcessorService() {
	return {
		/** Writes an upright JPEG to the cache. Always re-encodes, which drops the GPS position. */
		async encodeJpeg(sourceUri) {
			const context = ImageManipulator.manipulate(sourceUri);
			try {
				const size = await readUprightSize(context);
				const scaledSize = getScaledSize(size);
				if (scaledSize.width < size.width || scaledSize.height < size.height) {
					context.resize(scaledSize);
				}

				const { uri, width, height } = await saveJpeg(context);
				return { uri, width, height };
			} finally {
				context.release();
			}
		},
	};
}
