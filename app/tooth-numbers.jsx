import SettingChoiceScreen from '@/components/settings/SettingChoiceScreen';
import { TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { formatNotationExample } from '@/lib/toothNotation';

const NOTATION_REGIONS = {
	universal: 'Used in the United States',
	fdi: 'Used in most other countries',
	palmer: 'Used in the United Kingdom, and by orthodontists',
};

function getRowProps(notation) {
	return { description: `${formatNotationExample(notation)}\n${NOTATION_REGIONS[notation]}` };
}

export default function ToothNumbersRoute() {
	return (
		<SettingChoiceScreen
			title="Tooth numbers"
			settingName="toothNotation"
			labels={TOOTH_NOTATION_LABELS}
			getRowProps={getRowProps}
			footnote="Choose the numbers your dentist uses. Only the labels change: your records stay on the same teeth."
		/>
	);
}
