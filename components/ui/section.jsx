import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { View } from 'react-native';

export function SectionHeading({ title, count }) {
	return (
		<View className="flex-row items-center gap-2 pb-2.5 pt-3">
			<Text role="heading" variant="section" className="shrink">
				{title}
			</Text>
			{count !== undefined && <Badge label={String(count)} />}
		</View>
	);
}

export function Section({ title, children }) {
	return (
		<View>
			<SectionHeading title={title} />
			<View className="gap-2.5">{children}</View>
		</View>
	);
}
