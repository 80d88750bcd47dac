import PhotosField from '@/components/forms/PhotosField';
import PickerField from '@/components/forms/PickerField';
import CurrencySheet from '@/components/pickers/CurrencySheet';
import AmountField from '@/components/treatments/AmountField';
import { CardGroup } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/row';
import { useLocale } from '@/hooks/useLocale';
import { formatCurrencyName } from '@/lib/currencies';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

/** Photos, currency and reimbursement, which sit behind "More details" until one has a value. */
export default function TreatmentExtraFields() {
	const locale = useLocale();
	const { getValues } = useFormContext();
	const [isExpanded, setIsExpanded] = useState(() => {
		const { photos, reimbursedAmount, currencyCode } = getValues();
		return photos.length > 0 || reimbursedAmount !== '' || currencyCode !== locale.currencyCode;
	});

	if (!isExpanded) {
		return (
			<CardGroup>
				<ActionRow
					icon="plus-circle"
					title="More details"
					description="Photos, currency, reimbursement"
					onPress={() => setIsExpanded(true)}
				/>
			</CardGroup>
		);
	}
	return (
		<>
			<PhotosField hint="X-rays, invoices, or an implant’s label." />
			<PickerField
				name="currencyCode"
				label="Currency"
				isClearable={false}
				formatValue={formatCurrencyName}
				renderSheet={({ value, chooseValue, closeSheet }) => (
					<CurrencySheet currencyCode={value} onSelect={chooseValue} onClose={closeSheet} />
				)}
			/>
			<AmountField
				name="reimbursedAmount"
				label="Reimbursed"
				hint="The part of the cost that insurance paid back."
			/>
		</>
	);
}
