import { toKebabCase } from '@/lib/text';

/**
 * Converts colour tokens to CSS variables. Values are RGB channels, so that classes can add opacity.
 * @param {Record<string, string>} colors Token names to six-digit hex colours.
 * @returns {Record<string, string>} For example { "--card": "44 44 46" }.
 */
export function toThemeVariables(colors) {
	return Object.fromEntries(
		Object.entries(colors).map(([tokenName, hexColor]) => {
			const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
			return [`--${toKebabCase(tokenName)}`, channels.join(' ')];
		}),
	);
}
