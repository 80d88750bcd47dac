import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

const TONES = {
	tint: { container: 'bg-tint/[0.12]', text: 'text-tint', icon: 'info' },
	warning: { container: 'bg-warning/[0.12]', text: 'text-warning', icon: 'alert-triangle' },
	destructive: {
		container: 'bg-destructive/[0.12]',
		text: 'text-destructive',
		icon: 'alert-circle',
	},
};

/** A message that stays in place. A screen reader announces a destructive one as it appears. */
export function Notice({ message, tone = 'tint' }) {
	const { container, text, icon } = TONES[tone];

	useEffect(() => {
		if (tone === 'destructive') AccessibilityInfo.announceForAccessibility(message);
	}, [message, tone]);

	return (
		<View className={mergeClasses('flex-row items-center gap-2.5 rounded-lg p-3', container)}>
			<Icon name={icon} size={18} color={tone} />
			<Text className={mergeClasses('flex-1 font-inter-medium text-sm', text)}>{message}</Text>
		</View>
	);
}
