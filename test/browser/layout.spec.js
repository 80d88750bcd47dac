import { clickControls, fillInput, locateControl, openPreview } from '@/dev/browser/previewPage';
import { test } from '@/test/browser/support';
import { expect } from '@playwright/test';

test('fits all 32 teeth and the legend on a 320×568 screen', async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openPreview(page, { sampleName: 'implant' });

	const teeth = page.getByRole('button', { name: /^#\d/ });
	await expect(teeth).toHaveCount(32);
	for (const tooth of await teeth.all()) await expect(tooth).toBeInViewport({ ratio: 0.99 });
	await expect(page.getByText('Work pending')).toBeInViewport({ ratio: 0.99 });
});

test('opens a tooth from a press on its number', async ({ page }) => {
	await openPreview(page);

	const { x, y, width, height } = await page.getByText('32', { exact: true }).boundingBox();
	await page.mouse.click(x + width / 2, y + height / 2);

	await expect(page.getByText('#32 Lower right third molar')).toBeVisible();
});

test('keeps Notes and Save visible on a 360×640 screen, less a keyboard', async ({ page }) => {
	await page.setViewportSize({ width: 360, height: 640 - 280 });
	await openPreview(page, { path: '/treatment/new' });

	await locateControl(page, 'Notes', 'textbox').click();

	await expect(locateControl(page, 'Notes', 'textbox')).toBeInViewport({ ratio: 0.5 });
	await expect(locateControl(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('scrolls to the first error on Save', async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openPreview(page, { path: '/treatment/new' });
	await fillInput(page, 'Notes', 'At the end of the form');

	await clickControls(page, 'Save');

	await expect(page.getByText('Enter the name of the procedure.')).toBeInViewport();
});

test('places the list to the left of the detail at 700 pt', async ({ page }) => {
	await page.setViewportSize({ width: 700, height: 1000 });
	await openPreview(page, { sampleName: 'typical', path: '/referrals' });

	await clickControls(page, /^Northgate/);

	const reasonBox = await locateControl(page, 'Reason', 'textbox').boundingBox();
	const rowBox = await locateControl(page, /^Northgate.*selected$/).boundingBox();
	expect(rowBox.x + rowBox.width).toBeLessThan(reasonBox.x);
});

test('loads further pages as a long list scrolls', async ({ page }) => {
	await openPreview(page, { sampleName: 'large', path: '/referrals' });
	await page.getByRole('heading', { name: 'Orthodontics' }).hover();

	// The first section of this sample is longer than one page.
	await expect(async () => {
		await page.mouse.wheel(0, 500);
		await expect(page.getByRole('heading', { name: 'Endodontics' })).toBeVisible({ timeout: 100 });
	}).toPass({ intervals: [0] });
});
