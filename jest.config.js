// A zone west of UTC exposes code that parses a calendar date as a UTC instant.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'@rn-primitives',
	'@shopify',
	'nativewind',
	'standard-navigation',
];

// These directories hold no platform branch and render nothing, so one preset covers them.
const PLATFORM_INDEPENDENT_DIRECTORIES = [
	'backup',
	'database',
	'dev',
	'lib',
	'plugins',
	'schemas',
	'test/fakes',
	'test/reliability',
];

function createProject(platform, ignoredPatterns) {
	const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
		testPathIgnorePatterns: ['/node_modules/', ...ignoredPatterns],
		moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
		setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
		transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
		transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
	};
}

module.exports = {
	testTimeout: 60_000,
	// Each screen suite loads the whole app, so a worker that is never restarted grows by gigabytes.
	workerIdleMemoryLimit: '400MB',
	projects: [
		createProject('ios', ['\\.android\\.test\\.']),
		createProject(
			'android',
			PLATFORM_INDEPENDENT_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
		),
	],
};
