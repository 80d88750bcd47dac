import { View } from 'react-native';

const ROW_KEYS = [1, 2, 3, 4];

function SkeletonRows({ children }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="gap-2.5 px-4 pt-1">
			{ROW_KEYS.map((key) => (
				<View key={key}>{children}</View>
			))}
		</View>
	);
}

export function ListSkeleton() {
	return (
		<SkeletonRows>
			<View className="flex-row items-center gap-3 rounded-lg bg-card p-4">
				<View className="h-12 w-12 rounded-md bg-border" />
				<View className="flex-1 gap-2">
					<View className="h-4 w-2/5 rounded-full bg-border" />
					<View className="h-3 w-4/5 rounded-full bg-border" />
					<View className="h-3 w-1/2 rounded-full bg-border" />
				</View>
			</View>
		</SkeletonRows>
	);
}

export function FormSkeleton() {
	return (
		<SkeletonRows>
			<View className="gap-2 px-1 pb-2">
				<View className="h-3.5 w-1/4 rounded-full bg-border" />
				<View className="h-12 rounded-lg bg-card" />
			</View>
		</SkeletonRows>
	);
}
