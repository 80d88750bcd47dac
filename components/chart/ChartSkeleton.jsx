import { View } from 'react-native';

export default function ChartSkeleton() {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="flex-1 items-center py-10">
			<View className="aspect-[0.58] max-w-[80%] flex-1 rounded-full border-[40px] border-card" />
		</View>
	);
}
