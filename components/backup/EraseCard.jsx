import { runEraseFlow } from '@/backup/flows/eraseFlow';
import FlowDialog from '@/components/backup/FlowDialog';
import { CardGroup } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/row';
import { useBackupFlow } from '@/hooks/useBackupFlow';
import { View } from 'react-native';

export default function EraseCard() {
	const { dialog, startFlow } = useBackupFlow();

	return (
		<View className="pt-3">
			<CardGroup>
				<ActionRow
					icon="trash-2"
					title="Erase all data"
					isDestructive
					onPress={() => startFlow(runEraseFlow)}
				/>
			</CardGroup>
			{dialog && <FlowDialog {...dialog} />}
		</View>
	);
}
