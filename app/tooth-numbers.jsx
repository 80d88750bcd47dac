import SettingChoiceScreen from '@/components/settings/SettingChoiceScreen';
import { TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { formatToothLabel, getToothName } from '@/lib/toothNotation';

const EXAMPLE_TOOTH_NUMBER = 3;

const NOTATION_REGIONS = {
	universal: 'Used in the United States',
	fdi: 'Used in most other countries',
	palmer: 'Used in the United Kingdom, and by orthodontists',
};

function getRowProps(notation) {
	const label = formatToothLabel(EXAMPLE_TOOTH_NUMBER, notation);
	const example = `${getToothName(EXAMPLE_TOOTH_NUMBER)} is ${label}`;
	return { description: `${example}\n${NOTATION_REGIONS[notation]}` };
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
