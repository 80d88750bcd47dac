const SHARED_COLORS = {
	primary: '#0A6CDB',
	primaryForeground: '#FFFFFF',
	danger: '#C9281F',
	scrim: '#000000',
	pendingFill: '#FFB020',
	pendingStroke: '#8A5A00',
};

/** Every colour of the app. Each key is also a Tailwind colour, in kebab-case. */
export const THEME_COLORS = {
	dark: {
		...SHARED_COLORS,
		background: '#1C1C1E',
		card: '#2C2C2E',
		foreground: '#FFFFFF',
		mutedForeground: '#A8A8AF',
		border: '#3A3A3C',
		tint: '#5AABFF',
		destructive: '#FF7A72',
		warning: '#FFC14D',
		success: '#4CD974',
		enamelFill: '#F4F1EA',
		enamelStroke: '#A8A294',
		gum: '#3A2C30',
	},
	light: {
		...SHARED_COLORS,
		background: '#FFFFFF',
		card: '#F2F2F7',
		foreground: '#0A0A0A',
		mutedForeground: '#636369',
		border: '#E0E0E5',
		tint: '#085CBD',
		destructive: '#B81F17',
		warning: '#8A5200',
		success: '#166B2F',
		enamelFill: '#FFFFFF',
		enamelStroke: '#8F8A80',
		gum: '#FBE7E7',
	},
};

/** One family per weight, because Android loads one face per family. */
export const FONT_FAMILIES = {
	regular: 'Inter_400Regular',
	medium: 'Inter_500Medium',
	semibold: 'Inter_600SemiBold',
};
