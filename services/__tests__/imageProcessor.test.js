import { createImageProcessorService } from '@/services/imageProcessor';
import { ImageManipulator } from 'expo-image-manipulator';

jest.mock('expo-image-manipulator', () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/source.heic';
const OUTPUT_URI = 'file:///cache/ImageManipulator/output.jpg';
const imageProcessor = createImageProcessorService();

// Models the native context: loading applies the EXIF orientation, and resize obeys any size.
function mockSourceImage({ width, height, exifOrientation = 1 }) {
	const isRotated = exifOrientation >= 5;
	let size = isRotated ? { width: height, height: width } : { width, height };
	const images = [];
	const saveAsync = jest.fn(async () => ({ uri: OUTPUT_URI, ...size, base64: null }));
	const context = {
		release: jest.fn(),
		resize: jest.fn((targetSize) => {
			size = targetSize;
		}),
		renderAsync: jest.fn(async () => {
			images.push({ ...size, saveAsync, release: jest.fn() });
			return images.at(-1);
		}),
	};
	ImageManipulator.manipulate.mockReturnValue(context);
	return { context, images, saveAsync };
}

describe('encodeJpeg', () => {
	it('stores 4032×3024 with EXIF orientation 6 upright, at 1500×2000', async () => {
		mockSourceImage({ width: 4032, height: 3024, exifOrientation: 6 });

		const photo = await imageProcessor.encodeJpeg(SOURCE_URI);

		expect(photo).toEqual({ uri: OUTPUT_URI, width: 1500, height: 2000 });
	});

	it('re-encodes 800×600 without resizing it', async () => {
		const { context } = mockSourceImage({ width: 800, height: 600 });

		const photo = await imageProcessor.encodeJpeg(SOURCE_URI);

		expect(photo).toEqual({ uri: OUTPUT_URI, width: 800, height: 600 });
		expect(context.resize).not.toHaveBeenCalled();
	});

	it('saves a JPEG at quality 0.8', async () => {
		const { saveAsync } = mockSourceImage({ width: 800, height: 600 });

		await imageProcessor.encodeJpeg(SOURCE_URI);

		expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
	});

	it('releases the context and both images when the save fails', async () => {
		const { context, images, saveAsync } = mockSourceImage({ width: 4032, height: 3024 });
		saveAsync.mockRejectedValue(new Error('No space left on device'));

		await expect(imageProcessor.encodeJpeg(SOURCE_URI)).rejects.toThrow('No space left on device');

		const releaseCounts = [context, ...images].map(({ release }) => release.mock.calls.length);
		expect(releaseCounts).toEqual([1, 1, 1]);
	});

	it('rejects a file that cannot be decoded', async () => {
		const { context } = mockSourceImage({ width: 800, height: 600 });
		context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

		await expect(imageProcessor.encodeJpeg(SOURCE_URI)).rejects.toThrow('Loading bitmap failed');
	});
});
