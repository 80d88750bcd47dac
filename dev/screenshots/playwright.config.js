const { defineConfig } = require('@playwright/test');
const browserSettings = require('../browser/browserSettings');

module.exports = defineConfig(browserSettings, {
	testMatch: 'capture.js',
	outputDir: '../../test-results',
	fullyParallel: true,
	workers: '100%',
});
