import { Icon } from '@/components/ui/icon';
import { Pressable } from 'react-native';

/** Floats over the bottom right corner of a list. */
export function AddButton({ label, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md shadow-scrim/30 active:opacity-80"
		>
			<Icon name="plus" size={26} color="primaryForeground" />
		</Pressable>
	);
}
