// Exports the iOS and Android bundles, and checks what they contain and how large they are.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const MAX_IOS_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|^\/(?!node_modules).*\/__tests__\/|\/sql\.js\//;
// Hermes ships no compiler for Linux on Arm, so the size is not measured there.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory, platforms, options) {
	const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
	const parameters = [
		'expo',
		'export',
		'--output-dir',
		outputDirectory,
		...platformOptions,
		...options,
	];
	execFileSync('npx', parameters, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function findBundleFile(outputDirectory, platform, extension) {
	const directory = path.join(outputDirectory, '_expo/static/js', platform);
	return path.join(
		directory,
		fs.readdirSync(directory).find((name) => name.endsWith(extension)),
	);
}

function checkSources() {
	const outputDirectory = 'dist/phone';
	const bytecodeOptions = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
	exportBundles(outputDirectory, PLATFORMS, ['--source-maps', ...bytecodeOptions]);

	for (const platform of PLATFORMS) {
		const { sources } = JSON.parse(
			fs.readFileSync(findBundleFile(outputDirectory, platform, '.map')),
		);
		if (!sources.includes('/services/index.js')) {
			throw new Error(`The ${platform} source map does not list /services/index.js`);
		}
		const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
		if (developmentSources.length > 0) {
			throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
		}
		console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
	}
}

// A separate export, because --source-maps moves the debug information out of the bundle.
function checkSize() {
	const outputDirectory = 'dist/size';
	exportBundles(outputDirectory, ['ios'], []);
	const { size } = fs.statSync(findBundleFile(outputDirectory, 'ios', '.hbc'));
	console.log(`ios: the Hermes bundle is ${size} bytes`);
	if (size > MAX_IOS_BUNDLE_BYTES) {
		throw new Error(`The iOS bundle exceeds MAX_IOS_BUNDLE_BYTES (${MAX_IOS_BUNDLE_BYTES})`);
	}
}

checkSources();
if (CAN_COMPILE_BYTECODE) checkSize();
else console.log('ios: the size was not checked, because this machine has no Hermes compiler');
