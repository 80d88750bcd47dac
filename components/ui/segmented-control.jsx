import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { Pressable, View } from 'react-native';

/** A choice among a few options. `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-card">
			{Object.entries(options).map(([optionValue, optionLabel]) => {
				const isChecked = optionValue === value;
				return (
					<Pressable
						key={optionValue}
						role="radio"
						aria-label={optionLabel}
						aria-checked={isChecked}
						onPress={() => onChange(optionValue)}
						className="min-h-11 flex-1 p-[3px] active:opacity-60"
					>
						<View
							// Android drops the radius of a flattened view that later gains a background.
							collapsable={false}
							className={mergeClasses(
								'grow items-center justify-center rounded-md py-1',
								isChecked && 'bg-background',
							)}
						>
							<Text
								variant={isChecked ? 'section' : 'label'}
								className="text-center"
								numberOfLines={1}
								adjustsFontSizeToFit
							>
								{optionLabel}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
