const { defineConfig } = require('@playwright/test');
const browserSettings = require('./dev/browser/browserSettings');

module.exports = defineConfig(browserSettings, {
	testDir: 'test/browser',
	testMatch: '*.spec.js',
	fullyParallel: true,
	workers: 2,
});
