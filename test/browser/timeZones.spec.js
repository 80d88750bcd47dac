import { clickControls, locateControl, openPreview } from '@/dev/browser/previewPage';
import { test } from '@/test/browser/support';
import { expect } from '@playwright/test';

async function openInTimeZone(browser, timezoneId, path, storageState) {
	const context = await browser.newContext({ timezoneId, storageState });
	const page = await context.newPage();
	await openPreview(page, { path });
	return page;
}

test('shows the date and time saved in Auckland unchanged in Los Angeles', async ({ browser }) => {
	const firstPage = await openInTimeZone(browser, 'Pacific/Auckland', '/treatment/new');
	await clickControls(firstPage, ['Filling', 'radio'], /^Scheduled date/, /choose a year$/);
	await clickControls(firstPage, ['2025', 'radio'], ['Jan', 'radio'], ['Jan 1, 2025', 'radio']);
	await clickControls(firstPage, 'Done', /^Time,/, 'Done', 'Save');
	await expect(firstPage.getByText('Treatment saved')).toBeVisible();
	await firstPage.evaluate(() => window.preview.waitForWrites());
	const storageState = await firstPage.context().storageState({ indexedDB: true });

	const secondPage = await openInTimeZone(
		browser,
		'America/Los_Angeles',
		'/treatments',
		storageState,
	);

	await expect(locateControl(secondPage, /^Filling.*Jan 1, 2025, 9:00\sAM$/)).toBeVisible();
});
