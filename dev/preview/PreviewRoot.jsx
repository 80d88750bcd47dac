import AppRoot from '@/components/shell/AppRoot';
import { createPreview } from '@/dev/preview/createPreview';
import PreviewControls from '@/dev/preview/PreviewControls';
import { useEffect, useState } from 'react';

export default function PreviewRoot() {
	const [preview, setPreview] = useState(null);

	useEffect(() => {
		createPreview().then((createdPreview) => {
			// The browser tests, screenshots and benchmarks drive the preview through this object.
			window.preview = createdPreview;
			setPreview(createdPreview);
		});
	}, []);

	if (preview === null) return null;
	return (
		<>
			<AppRoot services={preview.services} />
			<PreviewControls preview={preview} />
		</>
	);
}
