import Screen from '@/components/layout/Screen';
import ScreenFooter from '@/components/layout/ScreenFooter';
import ScrollContent from '@/components/layout/ScrollContent';
import SummaryContentsCard from '@/components/summary/SummaryContentsCard';
import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TOOTH_NOTATION_LABELS } from '@/constants/settings';
import { useToothNotation } from '@/context/ToothNotationContext';
import { useLocale } from '@/hooks/useLocale';
import { useShareSummary } from '@/hooks/useSummary';
import { getPaperSize } from '@/lib/summary/paper';
import { formatNotationExample } from '@/lib/toothNotation';
import { router } from 'expo-router';
import { useState } from 'react';

export default function SummaryRoute() {
	const paperSize = getPaperSize(useLocale().regionCode);
	const [notation, setNotation] = useState(useToothNotation());
	const [includesNotes, setIncludesNotes] = useState(false);
	const [includesCosts, setIncludesCosts] = useState(false);
	const { shareSummary, isCreating, errorMessage } = useShareSummary();

	return (
		<Screen title="Summary for a dentist" onBack={() => router.back()}>
			<ScrollContent>
				<SummaryContentsCard />
				<Text variant="secondary" className="px-4">
					A PDF to print on {paperSize.name} or send ahead. It leaves out photos and cancelled work.
				</Text>
				<Section title="Tooth numbers">
					<SegmentedControl
						label="Tooth numbers"
						options={TOOTH_NOTATION_LABELS}
						value={notation}
						onChange={setNotation}
					/>
					<Text variant="secondary" className="px-4">
						{formatNotationExample(notation)}.
					</Text>
				</Section>
				<Section title="Also include">
					<CardGroup>
						<SwitchRow
							icon="file-text"
							title="Notes"
							description="Your notes on these records"
							isChecked={includesNotes}
							onChange={setIncludesNotes}
						/>
						<SwitchRow
							icon="credit-card"
							title="Costs"
							description="With what was reimbursed"
							isChecked={includesCosts}
							onChange={setIncludesCosts}
						/>
					</CardGroup>
				</Section>
			</ScrollContent>
			<ScreenFooter>
				{errorMessage && <Notice tone="destructive" message={errorMessage} />}
				<Button
					icon="share"
					label={isCreating ? 'Making the PDF…' : 'Share PDF'}
					isBusy={isCreating}
					onPress={() => shareSummary({ notation, includesNotes, includesCosts })}
				/>
			</ScreenFooter>
		</Screen>
	);
}
