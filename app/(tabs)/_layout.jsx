import { Icon } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsBackupOverdue } from '@/hooks/useIsBackupOverdue';
import { joinParts } from '@/lib/text';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** With `dotLabel` the icon has a dot, which a screen reader reads as that text. */
function createTabOptions(title, iconName, dotLabel) {
	return {
		title,
		tabBarAccessibilityLabel: joinParts([title, dotLabel], ', '),
		tabBarIcon: ({ focused }) => (
			<View>
				<Icon name={iconName} size={22} color={focused ? 'tint' : 'mutedForeground'} />
				{dotLabel && (
					<View
						testID="tab-dot"
						className="absolute -right-1.5 -top-1 h-3.5 w-3.5 rounded-full border-2 border-background bg-destructive"
					/>
				)}
			</View>
		),
	};
}

export default function TabsLayout() {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const settingsDotLabel = useIsBackupOverdue() ? 'backup needed' : null;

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
			<Tabs.Screen
				name="settings"
				options={createTabOptions('Settings', 'settings', settingsDotLabel)}
			/>
		</Tabs>
	);
}
