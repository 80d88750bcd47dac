import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { Pressable, View } from 'react-native';

/** A pill inside a 44 pt target. */
export function Chip({ label, isChecked = false, ...props }) {
	return (
		<Pressable role="button" aria-label={label} className="py-1 active:opacity-60" {...props}>
			<View
				className={mergeClasses(
					'min-h-9 justify-center rounded-full px-3.5',
					isChecked ? 'bg-primary' : 'bg-card',
				)}
			>
				<Text
					className={mergeClasses(
						'font-inter-medium text-sm',
						isChecked && 'text-primary-foreground',
					)}
				>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}

/** A choice among wrapping chips. `options` maps each value to its label. */
export function ChipGroup({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
			{Object.entries(options).map(([optionValue, optionLabel]) => (
				<Chip
					key={optionValue}
					role="radio"
					aria-checked={optionValue === value}
					isChecked={optionValue === value}
					label={optionLabel}
					onPress={() => onChange(optionValue)}
				/>
			))}
		</View>
	);
}
