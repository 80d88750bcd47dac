import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { View } from 'react-native';

const TONES = {
	neutral: { container: 'bg-muted-foreground/[0.12]', text: 'text-muted-foreground' },
	tint: { container: 'bg-tint/[0.12]', text: 'text-tint' },
	warning: { container: 'bg-warning/[0.12]', text: 'text-warning' },
	success: { container: 'bg-success/[0.12]', text: 'text-success' },
	destructive: { container: 'bg-destructive/[0.12]', text: 'text-destructive' },
};

export function Badge({ label, tone = 'neutral' }) {
	return (
		<View className={mergeClasses('rounded-full px-2.5 py-[3px]', TONES[tone].container)}>
			<Text className={mergeClasses('font-inter-medium text-xs', TONES[tone].text)}>{label}</Text>
		</View>
	);
}
