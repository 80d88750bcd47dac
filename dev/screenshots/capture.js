// Writes screenshots/<size>-<theme>/<scene>-<sample>.png. `npm run screenshots -- -g chart` narrows it.
import { openScene, SCENES, waitUntilIdle } from '@/dev/browser/scenes';
import { test } from '@playwright/test';

const VIEWPORTS = [
	{ width: 320, height: 568 },
	{ width: 390, height: 844 },
	{ width: 700, height: 1000 },
	{ width: 1180, height: 820 },
];

for (const viewport of VIEWPORTS) {
	const sizeName = `${viewport.width}x${viewport.height}`;

	test.describe(sizeName, () => {
		test.use({ viewport, colorScheme: 'dark' });

		for (const scene of SCENES) {
			for (const sampleName of scene.samples) {
				test(`${scene.name}-${sampleName}`, async ({ page }, { title }) => {
					await openScene(page, scene, sampleName);
					await page.screenshot({ path: `screenshots/${sizeName}-dark/${title}.png` });

					await page.emulateMedia({ colorScheme: 'light' });
					await waitUntilIdle(page);
					await page.screenshot({ path: `screenshots/${sizeName}-light/${title}.png` });
				});
			}
		}
	});
}
