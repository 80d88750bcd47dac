import {
	chooseFilesThrough,
	clickControls,
	openPreview,
	restartPreview,
} from '@/dev/browser/previewPage';
import { expect, test } from '@playwright/test';

async function saveBackupFile(page) {
	const downloadEvent = page.waitForEvent('download');
	await clickControls(page, 'Back up now');
	const download = await downloadEvent;
	await clickControls(page, 'Yes, it was saved');
	return download;
}

test.beforeEach(({ page }) => openPreview(page, { sampleName: 'typical', path: '/settings' }));

test('a backup downloads under a dated name', async ({ page }) => {
	const download = await saveBackupFile(page);

	expect(download.suggestedFilename()).toMatch(/^Dentary-\d{4}-\d\d-\d\d-\d{6}\.dentalbackup$/);
	await expect(page.getByText('Last backup today')).toBeVisible();
});

test('a downloaded backup restores erased records with their photos', async ({ page }) => {
	const download = await saveBackupFile(page);
	await clickControls(page, 'Erase all data');
	await page.getByLabel('Type ERASE to confirm').pressSequentially('erase');
	await clickControls(page, 'Erase everything');
	await expect(page.getByText('All data erased')).toBeVisible();

	await chooseFilesThrough(page, ['Restore from file'], await download.path());
	await expect(page.getByLabel('Photos, 0 now, 9 in the backup')).toBeVisible();
	await page.getByLabel('Type RESTORE to confirm').pressSequentially('restore');
	await clickControls(page, 'Restore backup');
	await expect(page.getByText('Backup restored')).toBeVisible();

	await restartPreview(page, '/referrals');
	await clickControls(page, /^Northgate Endodontics.*2 photos$/);
	const photo = page.getByRole('button', { name: 'Photo 2 of 2' });
	await photo.scrollIntoViewIfNeeded();
	await expect
		.poll(() => photo.locator('img').evaluate((image) => image.naturalWidth))
		.toBeGreaterThan(0);
});
