import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ScrollView, View } from 'react-native';

export function EmptyState({ icon, title, message, actionLabel, onAction }) {
	return (
		<ScrollView
			contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6"
			keyboardShouldPersistTaps="handled"
		>
			<View className="mb-3 h-[88px] w-[88px] items-center justify-center rounded-full bg-card">
				<Icon name={icon} size={34} />
			</View>
			<Text role="heading" variant="display" className="text-center">
				{title}
			</Text>
			<Text className="max-w-[340px] text-center text-muted-foreground">{message}</Text>
			{actionLabel && <Button label={actionLabel} onPress={onAction} className="mt-4 px-6" />}
		</ScrollView>
	);
}

/** The state of a screen whose read failed. */
export function LoadErrorState({ onRetry }) {
	return (
		<EmptyState
			icon="alert-circle"
			title="Could not load this"
			message="Your records have not been changed."
			actionLabel="Try again"
			onAction={() => onRetry()}
		/>
	);
}
