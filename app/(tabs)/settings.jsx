import BackupCard from '@/components/backup/BackupCard';
import EraseCard from '@/components/backup/EraseCard';
import Screen from '@/components/layout/Screen';
import ScrollContent from '@/components/layout/ScrollContent';
import LockCard from '@/components/lock/LockCard';
import GeneralCard from '@/components/settings/GeneralCard';
import { Section } from '@/components/ui/section';

export default function SettingsTab() {
	return (
		<Screen title="Settings">
			<ScrollContent>
				<Section title="Privacy">
					<LockCard />
				</Section>
				<Section title="Backup">
					<BackupCard />
				</Section>
				<Section title="General">
					<GeneralCard />
				</Section>
				<EraseCard />
			</ScrollContent>
		</Screen>
	);
}
