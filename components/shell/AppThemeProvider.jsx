import { useServices } from '@/context/ServicesContext';
import { ThemeContext, THEMES } from '@/context/ThemeContext';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

export default function AppThemeProvider({ appearance, children }) {
	const { systemUi } = useServices();
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

	useEffect(() => {
		systemUi.applyTheme({ appearance, backgroundColor: theme.colors.background });
	}, [appearance, systemUi, theme]);

	return (
		<ThemeContext value={theme}>
			<ThemeProvider value={theme.navigationTheme}>
				<StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
				<View className="flex-1 bg-background" style={theme.variables}>
					{children}
				</View>
			</ThemeProvider>
		</ThemeContext>
	);
}
