import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { router } from 'expo-router';

export default function ToothNoteCard({ tooth: { number, note } }) {
	return (
		<Section title="Note">
			<PressableCard
				label={note ? `Edit note: ${note}` : 'Add a note'}
				onPress={() => router.navigate(`/tooth/${number}/note`)}
			>
				<Text className={note ? 'flex-1' : 'flex-1 text-muted-foreground'}>
					{note || 'Add a note'}
				</Text>
				<Icon name="edit-2" size={18} />
			</PressableCard>
		</Section>
	);
}
