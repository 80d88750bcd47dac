import { clickControls, fillInput, locateControl, openPreview } from '@/dev/browser/previewPage';
import { test } from '@/test/browser/support';
import { expect } from '@playwright/test';

const LOCALE_CASES = [
	{ locale: 'en-US', day: 'Mar 5, 2027', time: /^Time, 9:00\sAM$/, money: '$1,234.50' },
	{ locale: 'en-GB', day: '5 Mar 2027', time: 'Time, 09:00', money: '£1,234.50' },
	{ locale: 'de-DE', day: '5. März 2027', time: 'Time, 09:00', money: '1.234,50 €' },
];

for (const { locale, day, time, money } of LOCALE_CASES) {
	test.describe(locale, () => {
		test.use({ locale });
		test.beforeEach(async ({ page }) => {
			await page.clock.install({ time: new Date(2027, 2, 5, 12) });
			await openPreview(page, { path: '/treatment/new' });
		});

		test('formats a date and a time', async ({ page }) => {
			await clickControls(page, /^Scheduled date/, 'Done', /^Time,/, 'Done');

			await expect(locateControl(page, `Scheduled date, ${day}`)).toBeVisible();
			await expect(locateControl(page, time)).toBeVisible();
		});

		test('formats a cost', async ({ page }) => {
			await clickControls(page, ['Filling', 'radio'], ['Completed', 'radio'], 'Done');
			await fillInput(page, /^Cost/, '1234,5');
			await clickControls(page, 'Save', ['Treatments', 'tab'], ['History', 'radio']);

			await expect(page.getByText(money)).toBeVisible();
		});
	});
}
