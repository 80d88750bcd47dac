import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { View } from 'react-native';

/**
 * A list beside its detail in a wide window; in a narrow one, the detail if there is one, else the
 * list. Both keep their position in the tree, so that resizing unmounts neither.
 */
export default function SplitView({ list, detail, placeholder }) {
	const isWide = useIsWideLayout();
	// The covered list stays laid out; at zero size it would render every row.
	const narrowListClasses = detail ? 'pointer-events-none invisible absolute inset-0' : 'flex-1';

	return (
		<View className="flex-1 flex-row">
			{list && (
				<View
					aria-hidden={!isWide && Boolean(detail)}
					className={isWide ? 'w-[44%] min-w-[370px] border-r border-border' : narrowListClasses}
				>
					{list}
				</View>
			)}
			{(isWide || detail) && <View className="flex-1">{detail ?? placeholder}</View>}
		</View>
	);
}
