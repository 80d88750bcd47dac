import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on any error in the page. */
export const test = baseTest.extend({
	page: async ({ page }, runTest) => {
		const errorMessages = [];
		page.on('pageerror', (error) => errorMessages.push(error.message));
		page.on('console', (message) => {
			if (message.type() === 'error') errorMessages.push(message.text());
		});
		await runTest(page);
		expect(errorMessages).toEqual([]);
	},
});
