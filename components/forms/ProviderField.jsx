import PickerField from '@/components/forms/PickerField';
import ProviderSheet from '@/components/pickers/ProviderSheet';
import { NEW_RECORD_ID } from '@/constants/routes';
import { useServices } from '@/context/ServicesContext';
import { useProviders } from '@/hooks/useProviders';
import { getRecordHref } from '@/lib/routes';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';

export default function ProviderField({ name, label, isRequired }) {
	const { ids } = useServices();
	const { data: providers } = useProviders();
	const { value: providerId, onChange } = useController({ name }).field;
	// "New provider" saves under an id chosen here, so this field can select it when it appears.
	const reservedIdRef = useRef(null);

	useEffect(() => {
		if (!providers) return;
		const isListed = (id) => providers.some((provider) => provider.id === id);
		if (isListed(reservedIdRef.current)) {
			onChange(reservedIdRef.current);
			reservedIdRef.current = null;
		} else if (providerId !== null && !isListed(providerId)) {
			// The draft's provider was deleted through "Manage providers".
			onChange(null);
		}
	}, [onChange, providerId, providers]);

	function openProviderForm() {
		reservedIdRef.current = ids.createId();
		router.push(getRecordHref('provider', NEW_RECORD_ID, { reservedId: reservedIdRef.current }));
	}

	return (
		<PickerField
			name={name}
			label={label}
			isRequired={isRequired}
			formatValue={(id) => providers?.find((provider) => provider.id === id)?.name}
			renderSheet={({ value, chooseValue, closeSheet }) => (
				<ProviderSheet
					title={label}
					providers={providers ?? []}
					providerId={value}
					onSelect={chooseValue}
					onCreate={() => {
						closeSheet();
						openProviderForm();
					}}
					onManage={() => {
						closeSheet();
						router.push('/providers');
					}}
					onClose={closeSheet}
				/>
			)}
		/>
	);
}
