import { openPreview } from '@/dev/browser/previewPage';
import { expect, test } from '@playwright/test';

const PIXELS_PER_POINT = 96 / 72;
const MARGIN_POINTS = 36;
const PAPER_SIZES = {
	'en-US': { width: 612, height: 792 },
	'de-DE': { width: 595, height: 842 },
};

/** Makes a summary with notes and costs, and opens it at the size of a page's printable area. */
async function openSummary(page, sampleName) {
	await openPreview(page, { sampleName, path: '/summary' });
	await page.getByRole('switch', { name: /^Notes/ }).click();
	await page.getByRole('switch', { name: /^Costs/ }).click();
	await page.getByRole('button', { name: 'Share PDF' }).click();
	const handle = await page.waitForFunction(() => window.preview.services.printer.documents[0]);
	const { html, width, height } = await handle.jsonValue();

	const toPrintablePixels = (points) => Math.floor((points - 2 * MARGIN_POINTS) * PIXELS_PER_POINT);
	const printPage = await page.context().newPage();
	const requestUrls = [];
	printPage.on('request', (request) => requestUrls.push(request.url()));
	await printPage.setViewportSize({
		width: toPrintablePixels(width),
		height: toPrintablePixels(height),
	});
	await printPage.setContent(html);
	return { printPage, requestUrls, width, height };
}

async function printPageSizes({ printPage, width, height }) {
	const pdf = await printPage.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
	const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
	return [...mediaBoxes].map((match) => ({ width: Number(match[1]), height: Number(match[2]) }));
}

for (const [locale, paperSize] of Object.entries(PAPER_SIZES)) {
	test.describe(`in ${locale}`, () => {
		test.use({ locale });

		test("an empty history prints on one page of the region's paper", async ({ page }) => {
			const pageSizes = await printPageSizes(await openSummary(page));

			// Chromium rounds a page to whole device pixels.
			const { width, height } = paperSize;
			expect(pageSizes).toEqual([
				{ width: expect.closeTo(width, -0.5), height: expect.closeTo(height, -0.5) },
			]);
		});

		test('the longest text and amounts stay inside their columns', async ({ page }) => {
			const { printPage } = await openSummary(page, 'longest');

			const overflows = await printPage
				.locator('body, .row, .row > div, .note')
				.evaluateAll((elements) =>
					elements.map((element) => element.scrollWidth - element.clientWidth),
				);

			expect(Math.max(...overflows)).toBe(0);
		});

		test('every unbreakable block of the longest history fits on a page', async ({ page }) => {
			const { printPage } = await openSummary(page, 'longest');

			const heights = await printPage
				.locator('.unbroken')
				.evaluateAll((blocks) => blocks.map((block) => block.offsetHeight));

			expect(heights.length).toBeGreaterThan(5);
			expect(Math.max(...heights)).toBeLessThan(printPage.viewportSize().height);
		});
	});
}

test('a heading of the history shares an unbreakable block with a row', async ({ page }) => {
	const { printPage } = await openSummary(page, 'implant');

	const breakRules = await printPage
		.locator('h3:has(+ .row)')
		.evaluateAll((headings) =>
			headings.map(({ parentElement }) => getComputedStyle(parentElement).breakInside),
		);

	expect(breakRules).toHaveLength(await printPage.locator('h3').count());
	expect(new Set(breakRules)).toEqual(new Set(['avoid']));
});

test('the chart draws every label inside its box', async ({ page }) => {
	const { printPage } = await openSummary(page, 'implant');
	const chart = printPage.locator('.chart > svg');
	const chartBox = await chart.boundingBox();

	const labelBoxes = await chart
		.locator('text')
		.evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));

	const visibleBoxes = labelBoxes.filter(
		({ left, right, width }) =>
			width > 0 && left >= chartBox.x && right <= chartBox.x + chartBox.width,
	);
	expect(visibleBoxes).toHaveLength(36);
});

test('text with markup characters prints as typed', async ({ page }) => {
	const { printPage } = await openSummary(page, 'longest');

	await expect(printPage.locator('.note').first()).toContainText(
		'costs & risks; O’Brien <insurance> pays 50%.',
	);
});

test('the summary requests no resource', async ({ page }) => {
	const { requestUrls } = await openSummary(page, 'typical');

	expect(requestUrls).toEqual([]);
});
