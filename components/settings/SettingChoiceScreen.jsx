import Screen from '@/components/layout/Screen';
import ScrollContent from '@/components/layout/ScrollContent';
import { CardGroup } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { router } from 'expo-router';

/** Chooses the value of one setting. `getRowProps(value)` gives a row its icon or description. */
export default function SettingChoiceScreen({ title, settingName, labels, getRowProps, footnote }) {
	const currentValue = useSettings()[settingName];
	const { mutate: updateSettings } = useUpdateSettings();

	return (
		<Screen title={title} onBack={() => router.back()}>
			<ScrollContent>
				<CardGroup role="radiogroup" aria-label={title}>
					{Object.entries(labels).map(([value, label]) => (
						<RadioRow
							key={value}
							title={label}
							isChecked={value === currentValue}
							onPress={() => updateSettings({ [settingName]: value })}
							{...getRowProps(value)}
						/>
					))}
				</CardGroup>
				<Text variant="secondary" className="px-4">
					{footnote}
				</Text>
			</ScrollContent>
		</Screen>
	);
}
