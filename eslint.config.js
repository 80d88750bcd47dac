const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['test/**', '**/__tests__/**'];

// A directory may import only the directories of later layers.
const LAYERS = [
	['app'],
	['components'],
	['hooks'],
	['context', 'backup', 'database'],
	['schemas'],
	['lib'],
	['constants'],
];

const DEVICE_MODULES = [
	'expo-calendar',
	'expo-constants',
	'expo-crypto',
	'expo-document-picker',
	'expo-file-system',
	'expo-haptics',
	'expo-image-manipulator',
	'expo-image-picker',
	'expo-linking',
	'expo-local-authentication',
	'expo-localization',
	'expo-print',
	'expo-screen-capture',
	'expo-sharing',
	'expo-splash-screen',
	'expo-sqlite',
	'expo-system-ui',
];

const RESTRICTED_PATHS = [
	{
		name: 'react-native',
		importNames: ['Alert', 'Modal'],
		message: 'A native window opens above the lock screen. Use components/ui/.',
	},
	{
		name: 'react-native',
		importNames: ['AppState', 'Linking'],
		message: 'Receive device capabilities through useServices().',
	},
	{ name: '@expo/vector-icons', message: 'Import one icon set by its path.' },
	{ name: '@expo-google-fonts/inter', message: 'Import one font weight by its path.' },
	{ name: 'date-fns', message: 'Import one function by its path; Metro does not tree-shake.' },
];

const UNSUPPORTED_CLASS =
	'/(^|[\\s:])(space-[xy]-|divide-|grid(\\s|$|-cols)|web:|font-(medium|semibold|bold))/';
const UNSUPPORTED_CLASS_MESSAGE =
	'This class does nothing on a phone. Use flex with gap-*, and font-inter-* for weights.';

const RESTRICTED_SYNTAX = [
	{
		selector:
			"CallExpression[callee.name='watch'], MemberExpression[property.name=/^(watch|formState)$/], ObjectPattern > Property[key.name=/^(watch|formState)$/]",
		message: 'Stale under React Compiler. Use useWatch, useFormState or useController.',
	},
	{
		selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
		message: 'NativeWind drops a function style. Use active: classes.',
	},
	{
		selector:
			"JSXOpeningElement[name.name=/^(Image|Svg|FlashList)$/] > JSXAttribute[name.name='className']",
		message: 'className is ignored natively on this component. Use style.',
	},
	{
		selector:
			'JSXOpeningElement[name.name=/^(G|Path|Circle|Rect|Line)$/] > JSXAttribute[name.name=/^(role|onPress|onLongPress|accessib.*|aria-.*)$/]',
		message: 'SVG elements take no role or action natively. Overlay a Pressable.',
	},
	{ selector: `Literal[value=${UNSUPPORTED_CLASS}]`, message: UNSUPPORTED_CLASS_MESSAGE },
	{
		selector:
			"MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat|Locale|DisplayNames|Segmenter)$/], MemberExpression[property.name=/^(formatToParts|formatRange|toSorted|groupBy)$/]",
		message: 'Hermes lacks this API on one or both platforms.',
	},
	{
		selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
		message: 'Browser branches belong in dev/.',
	},
	{
		selector: "Property[key.name='presentation'][value.value=/modal|sheet/i]",
		message: 'A native modal opens above the lock screen. Use a slide_from_bottom animation.',
	},
];

function createLayerConfig(directory, layerIndex) {
	const forbiddenDirectories = [...LAYERS.slice(0, layerIndex).flat(), 'services', 'dev', 'test'];
	const patterns = [
		{
			group: forbiddenDirectories.map((name) => `@/${name}/*`),
			message: `${directory}/ must not import this directory. See ARCHITECTURE.md.`,
		},
		{ regex: '^\\.', message: 'Import through the @/ alias.' },
		{ group: DEVICE_MODULES, message: 'Only services/ imports device modules.' },
	];
	if (['backup', 'database', 'schemas', 'lib'].includes(directory)) {
		patterns.push({ regex: '^react(-native)?$', message: `${directory}/ holds no React code.` });
	}
	return {
		files: [`${directory}/**`],
		ignores: TEST_FILES,
		rules: {
			'no-restricted-imports': ['error', { paths: RESTRICTED_PATHS, patterns }],
			'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
		},
	};
}

module.exports = defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		rules: {
			eqeqeq: 'error',
			'prefer-const': 'error',
			'no-nested-ternary': 'error',
			'import/order': [
				'error',
				{
					groups: [
						['builtin', 'external', 'internal', 'unknown'],
						['parent', 'sibling', 'index'],
					],
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
		},
	},
	...LAYERS.flatMap((directories, layerIndex) =>
		directories.map((directory) => createLayerConfig(directory, layerIndex)),
	),
	{
		files: ['index.js', 'services/**'],
		ignores: TEST_FILES,
		rules: {
			'no-restricted-imports': ['error', { patterns: ['@/dev/*', '@/test/*'] }],
			'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
		},
	},
	{ files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{ files: ['*.config.js', 'dev/**', 'plugins/**'], languageOptions: { globals: globals.node } },
]);
