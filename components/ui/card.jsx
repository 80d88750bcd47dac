import { mergeClasses } from '@/lib/classNames';
import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';

export function Card({ className, ...props }) {
	return <View className={mergeClasses('rounded-lg bg-card p-4', className)} {...props} />;
}

/** A card of rows, with a separator between each two. */
export function CardGroup({ children, ...props }) {
	return (
		<View className="overflow-hidden rounded-lg bg-card" {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <View className="h-px bg-border" />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

/**
 * A card that opens a record. `accessory` is a second control, kept outside the card's own button
 * so that a screen reader can reach it.
 */
export function PressableCard({ label, isSelected = false, accessory, onPress, children }) {
	return (
		<View
			className={mergeClasses(
				'flex-row items-center rounded-lg border-2 bg-card',
				isSelected ? 'border-tint' : 'border-transparent',
			)}
		>
			<Pressable
				role="button"
				aria-label={isSelected ? `${label}, selected` : label}
				onPress={onPress}
				className={mergeClasses(
					'flex-1 flex-row items-center gap-3 p-3 active:opacity-60',
					accessory && 'pr-0',
				)}
			>
				{children}
			</Pressable>
			{accessory && <View className="px-1.5">{accessory}</View>}
		</View>
	);
}
