import {
	chooseFilesThrough,
	clickControls,
	locateControl,
	openPreview,
} from '@/dev/browser/previewPage';
import { test } from '@/test/browser/support';
import { expect } from '@playwright/test';

// An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise.
const EXIF_ORIENTATION_6 = Buffer.from(
	'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
	'hex',
);

async function createJpeg(page, width, height) {
	const dataUrl = await page.evaluate(
		(size) => {
			return Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg');
		},
		{ width, height },
	);
	return Buffer.from(dataUrl.split(',')[1], 'base64');
}

async function expectStoredSize(page, buffer, expectedSize) {
	const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
	await chooseFilesThrough(page, ['Add photo', /^Choose from library/], file);
	const image = locateControl(page, 'Photo 1 of 1').locator('img');
	await expect
		.poll(() => image.evaluate((element) => [element.naturalWidth, element.naturalHeight]))
		.toEqual(expectedSize);
}

test.describe('adding a photo', () => {
	test.beforeEach(({ page }) => openPreview(page, { path: '/referral/new' }));

	test('turns 4032×3024 with EXIF orientation 6 upright, at 1500×2000', async ({ page }) => {
		const jpeg = await createJpeg(page, 4032, 3024);
		const rotatedJpeg = Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);

		await expectStoredSize(page, rotatedJpeg, [1500, 2000]);
	});

	test('keeps 800×600 as it is', async ({ page }) => {
		await expectStoredSize(page, await createJpeg(page, 800, 600), [800, 600]);
	});

	test('explains a permission denied through the controls', async ({ page }) => {
		await page.keyboard.press('Alt+C');
		await page.getByLabel('Camera and photos').selectOption('denied');

		await clickControls(page, 'Hide', 'Add photo', 'Take a photo');

		await expect(locateControl(page, 'Open settings')).toBeVisible();
	});
});

test.describe('the viewer', () => {
	test.use({ hasTouch: true });
	test.beforeEach(async ({ page }) => {
		await openPreview(page, { sampleName: 'typical', path: '/referrals' });
		await clickControls(page, /^Northgate/, 'Photo 1 of 2');
		await page.getByTestId('photo-pager').hover();
	});

	async function getPhotoBox(page) {
		const box = await page.getByTestId('photo-pager').locator('img').first().boundingBox();
		return { x: Math.round(box.x), width: Math.round(box.width) };
	}

	async function dragLeft(page) {
		await page.mouse.move(330, 420);
		await page.mouse.down();
		await page.mouse.move(30, 420, { steps: 10 });
		await page.mouse.up();
	}

	async function zoomByDoubleTap(page) {
		await page.mouse.dblclick(195, 420);
		await expect.poll(async () => (await getPhotoBox(page)).width).toBe(975);
	}

	test('swipes to the next photo', async ({ page }) => {
		await dragLeft(page);

		await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
	});

	test('pans instead of swiping after a double tap zooms in', async ({ page }) => {
		await zoomByDoubleTap(page);

		await dragLeft(page);

		await expect.poll(async () => (await getPhotoBox(page)).x).toBeLessThan(-450);
		await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
	});

	test('zooms with a pinch', async ({ page }) => {
		const session = await page.context().newCDPSession(page);
		const touchAt = (type, spread) =>
			session.send('Input.dispatchTouchEvent', {
				type,
				touchPoints: [-1, 1].map((side) => ({ id: side + 1, x: 195 + side * spread, y: 420 })),
			});

		await touchAt('touchStart', 30);
		for (let spread = 40; spread <= 150; spread += 10) await touchAt('touchMove', spread);

		await expect.poll(async () => (await getPhotoBox(page)).width).toBeGreaterThan(600);
	});
});
