import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ActionRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { formatCount, joinParts } from '@/lib/text';
import { Pressable, View } from 'react-native';

export default function ProviderRow({ provider, onSelect }) {
	const { id, name, phone, usageCount } = provider;
	const { links } = useServices();
	const { showErrorToast } = useToast();
	const details = joinParts([provider.specialty, provider.practice]);
	const usageText =
		usageCount > 0 ? `Used by ${formatCount(usageCount, 'record')}` : 'Not used yet';

	function callProvider() {
		links.callPhoneNumber(phone).catch(() => showErrorToast('This device cannot call that number'));
	}

	return (
		<View className="pb-2.5">
			<CardGroup>
				<Pressable
					role="button"
					aria-label={joinParts([name, details, usageText], ', ')}
					onPress={() => onSelect(id)}
					className="flex-row items-center gap-3 px-4 py-3.5 active:bg-border"
				>
					<View className="flex-1 gap-0.5">
						<Text variant="title" numberOfLines={2}>
							{name}
						</Text>
						{details !== '' && (
							<Text numberOfLines={2} className="text-sm">
								{details}
							</Text>
						)}
						<Text variant="secondary">{usageText}</Text>
					</View>
					<Icon name="chevron-right" size={18} color="mutedForeground" />
				</Pressable>
				{Boolean(phone) && (
					<ActionRow
						icon="phone"
						title={phone}
						maxLineCount={2}
						aria-label={`Call ${phone}`}
						onPress={callProvider}
					/>
				)}
			</CardGroup>
		</View>
	);
}
