import PickerField from '@/components/forms/PickerField';
import DateSheet from '@/components/pickers/DateSheet';
import { useLocale } from '@/hooks/useLocale';
import { formatCalendarDate } from '@/lib/dateFormats';

export default function DateField({ label, isApproximateAllowed, ...props }) {
	const locale = useLocale();

	return (
		<PickerField
			label={label}
			icon="calendar"
			formatValue={(date) => formatCalendarDate(date, locale)}
			renderSheet={({ value, chooseValue, closeSheet }) => (
				<DateSheet
					title={label}
					initialDate={value}
					isApproximateAllowed={isApproximateAllowed}
					onConfirm={chooseValue}
					onClose={closeSheet}
				/>
			)}
			{...props}
		/>
	);
}
