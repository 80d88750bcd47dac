import { createSystemUiService } from '@/services/systemUi';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
const systemUi = createSystemUiService();

describe('applyTheme', () => {
	it.each([
		['light', 'light'],
		['dark', 'dark'],
		['system', 'unspecified'],
	])('maps appearance %s to the colour scheme %s', async (appearance, expectedScheme) => {
		await systemUi.applyTheme({ appearance, backgroundColor: '#FFFFFF' });

		expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
	});

	it("sets the window's background colour", async () => {
		await systemUi.applyTheme({ appearance: 'dark', backgroundColor: '#1C1C1E' });

		expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#1C1C1E');
	});
});
