import { CardGroup } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { APPEARANCE_LABELS, TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { useProviders } from '@/hooks/useProviders';
import { useSettings } from '@/hooks/useSettings';
import { router } from 'expo-router';

export default function GeneralCard() {
	const { appearance, toothNotation } = useSettings();
	const providerCount = useProviders().data?.length;

	return (
		<CardGroup>
			<LinkRow
				icon="users"
				title="Providers"
				value={providerCount ? String(providerCount) : undefined}
				onPress={() => router.navigate('/providers')}
			/>
			<LinkRow
				icon="hash"
				title="Tooth numbers"
				value={TOOTH_NOTATION_LABELS[toothNotation]}
				onPress={() => router.navigate('/tooth-numbers')}
			/>
			<LinkRow
				icon="moon"
				title="Appearance"
				value={APPEARANCE_LABELS[appearance]}
				onPress={() => router.navigate('/appearance')}
			/>
			<LinkRow icon="info" title="About" onPress={() => router.navigate('/about')} />
		</CardGroup>
	);
}
