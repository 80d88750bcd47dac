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

/** Locates the topmost visible control with a role and name. A dialog renders after its screen. */
export function locateControl(page, name, role = 'button') {
	return page.getByRole(role, { name, exact: true }).last();
}

/** Clicks each control in turn. A name alone is a button; `[name, role]` is any other control. */
export async function clickControls(page, ...controls) {
	for (const control of controls) await locateControl(page, ...[control].flat()).click();
}

export function fillInput(page, label, text) {
	return locateControl(page, label, 'textbox').fill(text);
}

/** Answers the file chooser that the last of `controls` opens. */
export async function chooseFilesThrough(page, controls, files) {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		clickControls(page, ...controls),
	]);
	await chooser.setFiles(files);
}
