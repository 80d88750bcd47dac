import { Card } from '@/components/ui/card';
import { View } from 'react-native';

const BAR_HEIGHTS = [56, 104, 72, 144, 88];

export default function SpendingSkeleton() {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="gap-2.5 px-4">
			<Card className="h-64 flex-row items-end justify-around pb-12">
				{BAR_HEIGHTS.map((height) => (
					<View key={height} className="w-8 rounded-sm bg-border" style={{ height }} />
				))}
			</Card>
			<Card className="gap-3">
				<View className="h-4 w-1/4 rounded-full bg-border" />
				<View className="h-3 rounded-full bg-border" />
				<View className="h-3 rounded-full bg-border" />
				<View className="h-3 rounded-full bg-border" />
			</Card>
		</View>
	);
}
