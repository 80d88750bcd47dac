import Screen from '@/components/layout/Screen';
import ScrollContent from '@/components/layout/ScrollContent';
import GeneralCard from '@/components/settings/GeneralCard';
import { Section } from '@/components/ui/section';

export default function SettingsTab() {
	return (
		<Screen title="Settings">
			<ScrollContent>
				<Section title="General">
					<GeneralCard />
				</Section>
			</ScrollContent>
		</Screen>
	);
}
