import Screen from '@/components/layout/Screen';
import ScrollContent from '@/components/layout/ScrollContent';
import { AppIcon } from '@/components/ui/app-icon';
import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/ServicesContext';
import { router } from 'expo-router';
import { View } from 'react-native';

const STATEMENTS = [
	{
		icon: 'shield',
		title: 'Private by design',
		text: 'Dentary has no account and no server, and collects nothing: no data leaves this device unless you share a backup.',
	},
	{
		icon: 'share',
		title: 'You choose what to share',
		text: 'Photos, summaries and anything else also leave only when you share them. A calendar entry that you add holds only “Dental appointment”, the time and the provider.',
	},
	{
		icon: 'hard-drive',
		title: 'Keep your own backup',
		text: 'Your device’s own backup does not include these records. Use “Back up now” in Settings, and keep the file somewhere safe.',
	},
];

export default function AboutRoute() {
	const { appInfo } = useServices();

	return (
		<Screen title="About" onBack={() => router.back()}>
			<ScrollContent>
				<View className="items-center pb-4 pt-3">
					<AppIcon />
					<Text role="heading" variant="display" className="mt-3">
						Dentary
					</Text>
					<Text variant="secondary">Version {appInfo.version}</Text>
				</View>
				<CardGroup>
					{STATEMENTS.map(({ icon, title, text }) => (
						<View key={title} className="flex-row gap-3 p-4">
							<Icon name={icon} />
							<View className="flex-1 gap-1">
								<Text variant="title">{title}</Text>
								<Text variant="secondary">{text}</Text>
							</View>
						</View>
					))}
				</CardGroup>
				<Text variant="secondary" className="px-4">
					Dentary is for your own records. It does not give dental advice.
				</Text>
			</ScrollContent>
		</Screen>
	);
}
