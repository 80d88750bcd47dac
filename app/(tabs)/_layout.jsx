import { Icon } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function createTabOptions(title, iconName) {
	return {
		title,
		tabBarAccessibilityLabel: title,
		tabBarIcon: ({ focused }) => (
			<Icon name={iconName} size={22} color={focused ? 'tint' : 'mutedForeground'} />
		),
	};
}

export default function TabsLayout() {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			safeAreaInsets={{ left: 0, right: 0 }}
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: colors.tint,
				tabBarInactiveTintColor: colors.mutedForeground,
				tabBarLabelPosition: 'below-icon',
				tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', fontSize: 11 },
				tabBarAllowFontScaling: false,
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			<Tabs.Screen name="index" options={createTabOptions('Chart', 'tooth')} />
			<Tabs.Screen name="treatments" options={createTabOptions('Treatments', 'clipboard')} />
			<Tabs.Screen name="referrals" options={createTabOptions('Referrals', 'send')} />
			<Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
		</Tabs>
	);
}
