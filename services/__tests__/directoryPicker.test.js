import { createDirectoryPickerService } from '@/services/directoryPicker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const directoryPicker = createDirectoryPickerService();

afterEach(() => jest.restoreAllMocks());

describe('isAvailable', () => {
	it('is true only on Android', () => {
		expect(directoryPicker.isAvailable).toBe({ ios: false, android: true }[Platform.OS]);
	});
});

describe('pickDirectory', () => {
	function rejectPick(code) {
		const error = Object.assign(new Error(code), { code });
		jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
	}

	it('returns the URI of the picked directory', async () => {
		expect(await directoryPicker.pickDirectory()).toBe('file:///mock/picked/directory');
	});

	it('returns null on cancel', async () => {
		rejectPick('ERR_PICKER_CANCELLED');

		expect(await directoryPicker.pickDirectory()).toBeNull();
	});

	it('rejects on any other error', async () => {
		rejectPick('ERR_MISSING_ACTIVITY');

		await expect(directoryPicker.pickDirectory()).rejects.toThrow('ERR_MISSING_ACTIVITY');
	});
});

describe('copyIntoDirectory', () => {
	const source = new File(Paths.cache, 'a.dentalbackup');
	const directory = new Directory(Paths.document, 'picked');

	beforeEach(() => {
		source.write('12345');
		directory.create({ overwrite: true });
		new File(directory, 'unrelated.txt').write('1');
	});

	it('returns the size of the copy', async () => {
		expect(await directoryPicker.copyIntoDirectory(source.uri, directory.uri)).toBe(5);
	});

	it('returns null when no copy appears', async () => {
		jest.spyOn(File.prototype, 'copy').mockResolvedValue();

		expect(await directoryPicker.copyIntoDirectory(source.uri, directory.uri)).toBeNull();
	});

	it('never overwrites a file of the same name', async () => {
		new File(directory, 'a.dentalbackup').write('older');

		await expect(directoryPicker.copyIntoDirectory(source.uri, directory.uri)).rejects.toThrow(
			'already exists',
		);
	});
});
