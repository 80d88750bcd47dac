/** Opens `path` in the preview, over the named sample history or else the stored records. */
export async function openPreview(page, { sampleName, path = '/' } = {}) {
	if (sampleName) {
		await openPreview(page);
		await page.evaluate((name) => window.preview.loadSample(name), sampleName);
	}
	await page.goto(path);
	await page.waitForFunction(() => window.preview?.services.splash.isHidden);
}

/** Reloads the preview once its writes are stored, which acts as a restart of the app. */
export async function restartPreview(page, path = '/') {
	await page.evaluate(() => window.preview.waitForWrites());
	await openPreview(page, { path });
}
