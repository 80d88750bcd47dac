import { describeOnPlatform } from '@/services/__tests__/platformTests';
import { createLinksService } from '@/services/links';
import { Linking } from 'react-native';

const links = createLinksService();

beforeEach(() => {
	Linking.canOpenURL.mockResolvedValue(true);
	Linking.openURL.mockResolvedValue(true);
});

describe('callPhoneNumber', () => {
	it.each([
		['(555) 010-2030', 'tel:5550102030'],
		['020 7946 0018', 'tel:02079460018'],
		['030/901.820', 'tel:030901820'],
		['+1 555 010 2030', 'tel:+15550102030'],
		['+44 (0)20 7946 0018', 'tel:+442079460018'],
		['555-010-2030 ext. 12', 'tel:5550102030,12'],
		['555-010-2030 x12', 'tel:5550102030,12'],
		['1-800-DENTIST', 'tel:1800DENTIST'],
		['555 0102,3#', 'tel:5550102,3%23'],
		['555 0102?%', 'tel:5550102%3F%25'],
	])('opens %s as %s', async (phone, expectedUrl) => {
		await links.callPhoneNumber(phone);

		expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
	});

	it('rejects on a device that cannot call', async () => {
		Linking.canOpenURL.mockResolvedValue(false);
		Linking.openURL.mockRejectedValue(new Error('Could not open URL tel:5550102'));

		await expect(links.callPhoneNumber('555 0102')).rejects.toThrow('tel:5550102');
	});
});

describeOnPlatform('ios', 'callPhoneNumber', () => {
	it('resolves when the user cancels the confirmation', async () => {
		Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

		await expect(links.callPhoneNumber('555 0102')).resolves.toBeUndefined();
	});
});

describeOnPlatform('android', 'callPhoneNumber', () => {
	it('opens the dialler although package visibility hides it from canOpenURL', async () => {
		Linking.canOpenURL.mockResolvedValue(false);

		await links.callPhoneNumber('555 0199');

		expect(Linking.openURL).toHaveBeenLastCalledWith('tel:5550199');
	});
});

describe('openSystemSettings', () => {
	it("opens the app's page in the system settings", async () => {
		await links.openSystemSettings();

		expect(Linking.openSettings).toHaveBeenCalledTimes(1);
	});
});
