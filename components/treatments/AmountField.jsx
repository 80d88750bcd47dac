import TextField from '@/components/forms/TextField';
import { useWatch } from 'react-hook-form';

/** An amount of money, labelled with the treatment's currency. */
export default function AmountField({ label, ...props }) {
	const currencyCode = useWatch({ name: 'currencyCode' });
	return <TextField label={`${label} (${currencyCode})`} inputMode="decimal" {...props} />;
}
