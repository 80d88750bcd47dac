import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { View } from 'react-native';

/** The detail pane while nothing is selected. It is muted, so that the list's own state leads. */
export default function PanePlaceholder({ icon, title, message }) {
	return (
		<View className="flex-1 items-center justify-center gap-1 px-8">
			<Icon name={icon} size={32} color="mutedForeground" />
			<Text variant="header" className="mt-3 text-center text-muted-foreground">
				{title}
			</Text>
			<Text variant="secondary" className="max-w-[280px] text-center">
				{message}
			</Text>
		</View>
	);
}
