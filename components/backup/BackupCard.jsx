import { runBackupFlow } from '@/backup/flows/backupFlow';
import { runRestoreFlow } from '@/backup/flows/restoreFlow';
import BackupStatus from '@/components/backup/BackupStatus';
import FlowDialog from '@/components/backup/FlowDialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useBackupFlow } from '@/hooks/useBackupFlow';
import { View } from 'react-native';

export default function BackupCard() {
	const { dialog, activeFlow, startFlow } = useBackupFlow();
	// A flow without a dialog is waiting for the share sheet or the file picker.
	const waitingFlow = dialog === null ? activeFlow : null;

	return (
		<View>
			<Card className="gap-2.5">
				<BackupStatus />
				<Button
					label="Back up now"
					isBusy={waitingFlow === runBackupFlow}
					onPress={() => startFlow(runBackupFlow)}
				/>
				<Button
					label="Restore from file"
					variant="outline"
					isBusy={waitingFlow === runRestoreFlow}
					onPress={() => startFlow(runRestoreFlow)}
				/>
				<Text variant="secondary" className="pt-1">
					Your device’s own backup does not include these records, so keep a backup file somewhere
					safe.
				</Text>
			</Card>
			{dialog && <FlowDialog {...dialog} />}
		</View>
	);
}
