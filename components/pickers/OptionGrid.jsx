import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { Pressable, View } from 'react-native';

/** A choice among `options` of `{ value, label }`, in equal columns. */
export default function OptionGrid({ label, options, columnCount, value, onChange }) {
	return (
		<View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
			{options.map((option) => {
				const isChecked = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-label={option.spokenLabel ?? option.label}
						aria-checked={isChecked}
						onPress={() => onChange(option.value)}
						className="p-[3px] active:opacity-60"
						// Rounded down, so that a full row never exceeds the width and wraps early.
						style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
					>
						<View
							className={mergeClasses(
								'min-h-11 items-center justify-center rounded-lg',
								isChecked ? 'bg-primary' : 'bg-card',
							)}
						>
							<Text
								numberOfLines={1}
								adjustsFontSizeToFit
								className={isChecked ? 'font-inter-semibold text-primary-foreground' : ''}
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
