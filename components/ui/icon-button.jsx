import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/lib/classNames';
import { Pressable, View } from 'react-native';

const VARIANTS = {
	plain: { circle: '', iconSize: 22, color: 'tint' },
	filled: { circle: 'bg-border', iconSize: 18, color: 'foreground' },
	outline: { circle: 'border-[1.5px] border-tint', iconSize: 18, color: 'tint' },
	subtle: { circle: '', iconSize: 18, color: 'mutedForeground' },
	destructive: { circle: '', iconSize: 22, color: 'destructive' },
};

/** A 44 pt target around an icon. `label` is what a screen reader says. */
export function IconButton({ icon, label, variant = 'plain', disabled = false, ...props }) {
	const { circle, iconSize, color } = VARIANTS[variant];

	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			className={mergeClasses(
				'h-11 w-11 items-center justify-center active:opacity-50',
				disabled && 'opacity-30',
			)}
			{...props}
		>
			<View className={mergeClasses('h-8 w-8 items-center justify-center rounded-full', circle)}>
				<Icon name={icon} size={iconSize} color={color} />
			</View>
		</Pressable>
	);
}
