const { FONT_FAMILIES, THEME_COLORS } = require('./constants/theme');
const { toKebabCase } = require('./lib/text');

const colorNames = Object.keys(THEME_COLORS.light).map(toKebabCase);

module.exports = {
	content: { relative: true, files: ['./app/**/*.jsx', './components/**/*.jsx'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(
				colorNames.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
			),
		},
		extend: {
			borderRadius: { md: '8px', lg: '10px' },
			fontFamily: {
				inter: FONT_FAMILIES.regular,
				'inter-medium': FONT_FAMILIES.medium,
				'inter-semibold': FONT_FAMILIES.semibold,
			},
			fontSize: { base: ['16px', '22px'], lg: ['17px', '22px'] },
			maxWidth: { readable: '640px' },
		},
	},
};
