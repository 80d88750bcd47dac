const { execFileSync } = require('node:child_process');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

function findChromium() {
	if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
	const script = `${CHROMIUM_COMMANDS.map((name) => `command -v ${name}`).join(' || ')} || true`;
	const executablePath = execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
	if (executablePath === '') {
		throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
	}
	return executablePath;
}

/** The Playwright settings that the browser tests, the screenshots and the benchmark share. */
module.exports = {
	reporter: 'list',
	timeout: 120_000,
	expect: { timeout: 20_000 },
	use: {
		baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		actionTimeout: 20_000,
		launchOptions: { executablePath: findChromium() },
	},
	webServer: {
		command: `npm run build:preview && npx sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
		cwd: `${__dirname}/../..`,
		port: PREVIEW_PORT,
		reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
		timeout: 600_000,
	},
};
