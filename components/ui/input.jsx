import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/context/ThemeContext';
import { mergeClasses } from '@/lib/classNames';
import { Pressable, TextInput, View } from 'react-native';

function getFrameClasses(hasError) {
	return mergeClasses(
		'min-h-12 rounded-lg border bg-card',
		hasError ? 'border-destructive' : 'border-border',
	);
}

export function Input({ hasError = false, className, ...props }) {
	const { scheme } = useTheme();

	return (
		<TextInput
			keyboardAppearance={scheme}
			textAlignVertical={props.multiline ? 'top' : 'center'}
			// A font size class would add a line height, which shifts the text of an iOS input.
			className={mergeClasses(
				getFrameClasses(hasError),
				'px-3.5 py-3 font-inter text-[16px] text-foreground placeholder:text-muted-foreground',
				hasError ? 'focus:border-destructive' : 'focus:border-tint',
				props.multiline && 'min-h-28',
				className,
			)}
			{...props}
		/>
	);
}

export function SearchInput({ label, value, onChangeText }) {
	return (
		<View className="justify-center">
			<Input
				aria-label={label}
				placeholder={label}
				value={value}
				onChangeText={onChangeText}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				className="min-h-11 border-transparent px-11 py-2"
			/>
			<View className="pointer-events-none absolute left-3.5">
				<Icon name="search" size={18} color="mutedForeground" />
			</View>
			{value !== '' && (
				<View className="absolute right-0">
					<IconButton
						icon="x-circle"
						label="Clear search"
						variant="subtle"
						onPress={() => onChangeText('')}
					/>
				</View>
			)}
		</View>
	);
}

/** Looks like an input and opens a picker. With `onClear`, a set value can be removed. */
export function PickerButton({ label, text, placeholder, icon, hasError, onPress, onClear }) {
	const isClearable = Boolean(text && onClear);

	return (
		<View className={mergeClasses(getFrameClasses(hasError), 'flex-row items-center')}>
			<Pressable
				role="button"
				aria-label={`${label}, ${text || placeholder}`}
				onPress={onPress}
				className="flex-1 flex-row items-center gap-2.5 px-3.5 py-3 active:opacity-60"
			>
				{icon && <Icon name={icon} size={18} />}
				<Text
					numberOfLines={2}
					className={mergeClasses('flex-1', !text && 'text-muted-foreground')}
				>
					{text || placeholder}
				</Text>
				{!isClearable && <Icon name="chevron-down" size={18} color="mutedForeground" />}
			</Pressable>
			{isClearable && (
				<IconButton
					icon="x-circle"
					label={`Clear ${label.toLowerCase()}`}
					variant="subtle"
					onPress={onClear}
				/>
			)}
		</View>
	);
}
