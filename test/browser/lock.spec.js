import { openPreview, restartPreview } from '@/dev/browser/previewPage';
import { expect, test } from '@playwright/test';

function setPromptOutcome(page, outcome) {
	return page.getByLabel('Biometric prompt').selectOption(outcome);
}

test.beforeEach(async ({ page }) => {
	await openPreview(page, { path: '/settings' });
	await page.getByRole('switch', { name: /^Face unlock/ }).click();
	await expect(page.getByRole('switch', { name: /^Face unlock/ })).toBeChecked();
	await page.keyboard.press('Alt+C');
	await setPromptOutcome(page, 'cancelled');
	await restartPreview(page, '/tooth/3/note');
	await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a draft survives a lock after 61 s in the background', async ({ page }) => {
	await page.keyboard.press('Alt+C');
	await setPromptOutcome(page, 'success');
	await page.getByRole('button', { name: 'Try again' }).click();
	await page.getByRole('textbox').fill('Sensitive to cold');

	await setPromptOutcome(page, 'failed');
	await page.getByRole('button', { name: 'Spend 61 s in the background' }).click();
	await expect(page.getByRole('heading', { name: 'Dentary is locked' })).toBeVisible();
	await expect(page.getByRole('textbox')).toHaveCount(0);

	await setPromptOutcome(page, 'success');
	await page.getByRole('button', { name: 'Try again' }).click();
	await expect(page.getByRole('textbox')).toHaveValue('Sensitive to cold');
});

test('the keyboard reaches only the lock screen on a linked form', async ({ page }) => {
	const noteInput = page.getByRole('textbox', { includeHidden: true });
	await expect(noteInput).toBeAttached();

	await page.keyboard.type('typed while locked');
	await page.keyboard.press('Tab');

	await expect(noteInput).toHaveValue('');
	await expect(page.getByRole('button', { name: 'Try again' })).toBeFocused();
});
