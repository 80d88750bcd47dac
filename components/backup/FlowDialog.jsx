import DataLossConfirmation from '@/components/backup/DataLossConfirmation';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useTheme } from '@/context/ThemeContext';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

/**
 * The current step of a backup, restore or erase; backup/flows/dialogs.js supplies the props.
 * One dialog serves every step, so that the scrim does not flash between two.
 */
export default function FlowDialog({
	fraction,
	isBusy = false,
	warnings = [],
	actions = [],
	dataLoss,
	onChoose,
	...dialogProps
}) {
	const { colors } = useTheme();
	const [typedText, setTypedText] = useState('');

	return (
		<AlertDialog {...dialogProps}>
			{fraction !== undefined && (
				<View className="pb-3">
					<ProgressBar label={dialogProps.title} fraction={fraction} />
				</View>
			)}
			{isBusy && (
				<ActivityIndicator aria-label={dialogProps.title} size="large" color={colors.tint} />
			)}
			{warnings.map((warning) => (
				<Notice key={warning} tone="warning" message={warning} />
			))}
			{actions.map(({ label, icon, value }, index) => (
				<Button
					key={value}
					label={label}
					icon={icon}
					variant={index === 0 ? 'primary' : 'tinted'}
					onPress={() => onChoose(value)}
				/>
			))}
			{dataLoss && (
				<DataLossConfirmation
					{...dataLoss}
					initialText={typedText}
					onChangeText={setTypedText}
					onBackUp={() => onChoose('backup')}
					onConfirm={() => onChoose('confirm')}
				/>
			)}
		</AlertDialog>
	);
}
