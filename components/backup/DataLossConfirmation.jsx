import RecordCountTable from '@/components/backup/RecordCountTable';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useState } from 'react';
import { View } from 'react-native';

/**
 * The counts of the affected records, the offer of a backup, and the typed word that enables the action.
 * The field has its own state, because props reach a portal a render late. The caller's copy
 * restores it after the lock screen.
 */
export default function DataLossConfirmation({
	currentCounts,
	backupCounts,
	hasData,
	isBackedUp,
	confirmationWord,
	actionLabel,
	initialText,
	onChangeText,
	onBackUp,
	onConfirm,
}) {
	const [text, setText] = useState(initialText);
	const isWordTyped = text.trim().toUpperCase() === confirmationWord;
	const fieldLabel = `Type ${confirmationWord} to confirm`;

	function handleChangeText(nextText) {
		setText(nextText);
		onChangeText(nextText);
	}

	return (
		<>
			<RecordCountTable currentCounts={currentCounts} backupCounts={backupCounts} />
			{isBackedUp && <Notice message="You have saved a backup of the current records." />}
			{hasData && !isBackedUp && (
				<Button label="Back up first" variant="tinted" onPress={onBackUp} />
			)}
			<View className="gap-1.5 py-1">
				<Text variant="label">{fieldLabel}</Text>
				<Input
					aria-label={fieldLabel}
					value={text}
					onChangeText={handleChangeText}
					autoCapitalize="characters"
					autoComplete="off"
					autoCorrect={false}
					enterKeyHint="done"
				/>
			</View>
			<Button label={actionLabel} variant="danger" disabled={!isWordTyped} onPress={onConfirm} />
		</>
	);
}
