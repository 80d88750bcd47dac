import { createImagePickerService } from '@/services/imagePicker';
import * as ImagePicker from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = createImagePickerService();

function createPickedResult(...uris) {
	return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

beforeEach(() => {
	jest.clearAllMocks();
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
	ImagePicker.launchCameraAsync.mockResolvedValue(createPickedResult('file:///camera.jpg'));
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(
		createPickedResult('file:///first.heic', 'file:///second.png'),
	);
});

describe('takePhoto', () => {
	it('returns the URI of the photo', async () => {
		expect(await imagePicker.takePhoto()).toEqual({
			status: 'picked',
			uris: ['file:///camera.jpg'],
		});
	});

	it('reports a cancel', async () => {
		ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

		expect(await imagePicker.takePhoto()).toEqual({ status: 'cancelled', uris: [] });
	});

	it('reports a denied camera permission without opening the camera', async () => {
		ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

		expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
		expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
	});

	it('reports the denied storage permission of Android 9', async () => {
		ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

		expect(await imagePicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
	});

	it('rejects on any other failure', async () => {
		ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera application'));

		await expect(imagePicker.takePhoto()).rejects.toThrow('No camera application');
	});
});

describe('pickPhotos', () => {
	it('returns the URIs in the order selected', async () => {
		expect(await imagePicker.pickPhotos(5)).toEqual({
			status: 'picked',
			uris: ['file:///first.heic', 'file:///second.png'],
		});
	});

	it('limits the selection to maxCount images', async () => {
		await imagePicker.pickPhotos(5);

		expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
			expect.objectContaining({
				mediaTypes: ['images'],
				allowsMultipleSelection: true,
				selectionLimit: 5,
			}),
		);
	});

	it('rejects maxCount 0, which the library reads as unlimited', async () => {
		await expect(imagePicker.pickPhotos(0)).rejects.toThrow(
			'maxCount must be at least 1, received 0',
		);
	});
});
