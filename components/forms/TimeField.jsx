import PickerField from '@/components/forms/PickerField';
import TimeSheet from '@/components/pickers/TimeSheet';
import { useLocale } from '@/hooks/useLocale';
import { formatTime } from '@/lib/dateFormats';

export default function TimeField({ label, ...props }) {
	const locale = useLocale();

	return (
		<PickerField
			label={label}
			icon="clock"
			formatValue={(time) => formatTime(time, locale)}
			renderSheet={({ value, chooseValue, closeSheet }) => (
				<TimeSheet title={label} initialTime={value} onConfirm={chooseValue} onClose={closeSheet} />
			)}
			{...props}
		/>
	);
}
