import {
	clickControls,
	locateControl,
	openPreview,
	restartPreview,
} from '@/dev/browser/previewPage';
import { test } from '@/test/browser/support';
import { expect } from '@playwright/test';

test('starts empty, with its controls hidden', async ({ page }) => {
	await openPreview(page);

	await expect(page.getByText('Tap a tooth to add a treatment')).toBeVisible();
	await expect(page.getByText('Preview controls')).toBeHidden();
});

test('keeps a treatment across a reload', async ({ page }) => {
	await openPreview(page);

	await clickControls(page, /^#14 /, 'Add treatment', ['Filling', 'radio'], 'Save');
	await expect(page.getByText('Treatment saved')).toBeVisible();
	await restartPreview(page);

	await expect(locateControl(page, '#14 Upper left first molar, pending treatment')).toBeVisible();
});

test('loads sample data from its controls', async ({ page }) => {
	await openPreview(page);

	await page.keyboard.press('Alt+C');
	await clickControls(page, 'typical');

	await expect(page.getByText('1 overdue')).toBeVisible();
});

test('resets from its controls', async ({ page }) => {
	await openPreview(page, { sampleName: 'typical', path: '/?controls' });

	await clickControls(page, 'Reset');

	await expect(page.getByText('Tap a tooth to add a treatment')).toBeVisible();
});
