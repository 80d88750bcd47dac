import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/classNames';
import { joinParts } from '@/lib/text';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const SWITCH_TRAVEL = 20;

function Row({ icon, title, description, isDestructive, maxLineCount, children, ...props }) {
	return (
		<Pressable
			aria-label={joinParts([title, description], ', ')}
			className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-border"
			{...props}
		>
			{icon && <Icon name={icon} color={isDestructive ? 'destructive' : 'tint'} />}
			<View className="flex-1">
				<Text numberOfLines={maxLineCount} className={isDestructive ? 'text-destructive' : ''}>
					{title}
				</Text>
				{Boolean(description) && (
					<Text variant="secondary" numberOfLines={maxLineCount}>
						{description}
					</Text>
				)}
			</View>
			{children}
		</Pressable>
	);
}

/** A CardGroup row that runs an action. */
export function ActionRow(props) {
	return <Row role="button" {...props} />;
}

/** A CardGroup row that opens a screen or picker, and shows the current `value`. */
export function LinkRow({ value, ...props }) {
	const label = joinParts([props.title, props.description, value], ', ');

	return (
		<Row role="button" aria-label={label} {...props}>
			{Boolean(value) && (
				<Text variant="secondary" className="max-w-[50%] text-right">
					{value}
				</Text>
			)}
			<Icon name="chevron-right" size={18} color="mutedForeground" />
		</Row>
	);
}

/** A CardGroup row that is one of several choices. */
export function RadioRow({ isChecked, ...props }) {
	return (
		<Row role="radio" aria-checked={isChecked} {...props}>
			<View className="w-5">{isChecked && <Icon name="check" />}</View>
		</Row>
	);
}

/** A CardGroup row that is a switch as a whole. */
export function SwitchRow({ isChecked, onChange, disabled = false, ...props }) {
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isChecked ? SWITCH_TRAVEL : 0, { duration: 150 }) }],
	}));

	return (
		<Row
			role="switch"
			aria-checked={isChecked}
			disabled={disabled}
			onPress={() => onChange(!isChecked)}
			{...props}
		>
			<View
				className={mergeClasses(
					'h-[30px] w-[50px] items-start rounded-full p-0.5',
					isChecked ? 'bg-primary' : 'bg-muted-foreground/40',
					disabled && 'opacity-40',
				)}
			>
				<Animated.View style={thumbStyle}>
					<View className="h-[26px] w-[26px] rounded-full bg-primary-foreground" />
				</Animated.View>
			</View>
		</Row>
	);
}
