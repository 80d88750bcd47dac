import Screen from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/icon-button';
import { useDetailHost } from '@/context/DetailHostContext';

/** A form's sheet header, also shown while its record loads or is not found. */
export default function FormFrame({ title, trailing, children }) {
	const { closeDetail } = useDetailHost();

	return (
		<Screen
			title={title}
			leading={<IconButton icon="x" label="Close" variant="filled" onPress={closeDetail} />}
			trailing={trailing}
		>
			{children}
		</Screen>
	);
}
