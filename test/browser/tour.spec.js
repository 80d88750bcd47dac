import { openScene, SCENES, waitUntilIdle } from '@/dev/browser/scenes';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];

async function findViolations(page, colorScheme) {
	await page.emulateMedia({ colorScheme });
	await waitUntilIdle(page);
	const { violations } = await new AxeBuilder({ page }).analyze();
	return violations
		.filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
		.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
		);
}

for (const scene of SCENES) {
	test.describe(scene.name, () => {
		// Reaching a scene is the slow part, so both tests share one page.
		test.describe.configure({ mode: 'default' });
		const requestUrls = [];
		let page;

		test.beforeAll(async ({ browser }) => {
			const context = await browser.newContext();
			context.on('request', (request) => requestUrls.push(request.url()));
			page = await context.newPage();
			await openScene(
				page,
				scene,
				scene.samples.includes('typical') ? 'typical' : scene.samples[0],
			);
		});
		test.afterAll(() => page.context().close());

		test('has no serious or critical axe violation', async () => {
			const violations = [
				...(await findViolations(page, 'light')),
				...(await findViolations(page, 'dark')),
			];

			expect(violations).toEqual([]);
		});

		test('sends no request beyond the preview’s own server', ({ baseURL }) => {
			const networkUrls = requestUrls.filter((url) => !url.startsWith('data:'));

			expect(new Set(networkUrls.map((url) => new URL(url).origin))).toEqual(new Set([baseURL]));
		});
	});
}
