import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/ThemeContext';
import { mergeClasses } from '@/lib/classNames';
import { ActivityIndicator, Pressable } from 'react-native';

const VARIANTS = {
	primary: { container: 'bg-primary', text: 'text-primary-foreground', color: 'primaryForeground' },
	danger: { container: 'bg-danger', text: 'text-primary-foreground', color: 'primaryForeground' },
	outline: { container: 'border border-muted-foreground', text: '', color: 'foreground' },
	secondary: { container: 'bg-card', text: '', color: 'foreground' },
	tinted: { container: 'bg-tint/[0.12]', text: 'text-tint', color: 'tint' },
	destructive: { container: 'bg-card', text: 'text-destructive', color: 'destructive' },
	plain: { container: '', text: 'text-tint', color: 'tint' },
};

export function Button({
	label,
	icon,
	variant = 'primary',
	isBusy = false,
	disabled = false,
	className,
	...props
}) {
	const { colors } = useTheme();
	const { container, text, color } = VARIANTS[variant];

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			className={mergeClasses(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-5 py-2 active:opacity-70',
				container,
				disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			{isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
			{icon && !isBusy && <Icon name={icon} size={18} color={color} />}
			<Text variant="title" className={mergeClasses('shrink text-center', text)}>
				{label}
			</Text>
		</Pressable>
	);
}
