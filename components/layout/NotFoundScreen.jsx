import Screen from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/empty-state';
import { router } from 'expo-router';

export default function NotFoundScreen() {
	return (
		<Screen title="Not found">
			<EmptyState
				icon="compass"
				title="This page does not exist"
				message="The link may be old or mistyped. Your records are on the chart."
				actionLabel="Go to the chart"
				onAction={() => router.dismissTo('/')}
			/>
		</Screen>
	);
}
