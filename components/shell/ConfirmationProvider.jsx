import { AlertDialog } from '@/components/ui/alert-dialog';
import { Button } from '@/components/ui/button';
import { ConfirmationContext } from '@/context/ConfirmationContext';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Shows one confirmation at a time. A request without `actionLabel` is a notice with one button. */
export default function ConfirmationProvider({ children }) {
	const [request, setRequest] = useState(null);

	function requestConfirmation(options) {
		Keyboard.dismiss();
		return new Promise((resolve) => setRequest({ ...options, resolve }));
	}

	function settleRequest(isConfirmed) {
		setRequest(null);
		request.resolve(isConfirmed);
	}

	return (
		<ConfirmationContext value={requestConfirmation}>
			{children}
			{request && (
				<AlertDialog
					key={request.title}
					title={request.title}
					message={request.message}
					cancelLabel={request.cancelLabel}
					onCancel={() => settleRequest(false)}
				>
					{request.actionLabel && (
						<Button
							label={request.actionLabel}
							variant={request.isDestructive ? 'danger' : 'primary'}
							onPress={() => settleRequest(true)}
						/>
					)}
				</AlertDialog>
			)}
		</ConfirmationContext>
	);
}
