import SettingChoiceScreen from '@/components/settings/SettingChoiceScreen';
import { APPEARANCE_LABELS } from '@/constants/settings';

const APPEARANCE_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' };

export default function AppearanceRoute() {
	return (
		<SettingChoiceScreen
			title="Appearance"
			settingName="appearance"
			labels={APPEARANCE_LABELS}
			getRowProps={(appearance) => ({ icon: APPEARANCE_ICONS[appearance] })}
			footnote="System follows your device’s light or dark setting."
		/>
	);
}
