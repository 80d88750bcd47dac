import { THEME_COLORS } from '@/constants/theme';
import { createRequiredContext } from '@/context/createRequiredContext';
import { toThemeVariables } from '@/lib/themeVariables';
import { DarkTheme, DefaultTheme } from 'expo-router';
import { vars } from 'nativewind';

function createTheme(scheme, baseNavigationTheme) {
	const colors = THEME_COLORS[scheme];
	const navigationColors = {
		...baseNavigationTheme.colors,
		primary: colors.tint,
		background: colors.background,
		card: colors.background,
		text: colors.foreground,
		border: colors.border,
	};
	return {
		scheme,
		colors,
		variables: vars(toThemeVariables(colors)),
		navigationTheme: { ...baseNavigationTheme, colors: navigationColors },
	};
}

export const THEMES = {
	dark: createTheme('dark', DarkTheme),
	light: createTheme('light', DefaultTheme),
};

/** `{ scheme, colors, variables }`, for props that take no class. */
export const [ThemeContext, useTheme] = createRequiredContext('ThemeContext');
