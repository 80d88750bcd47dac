import { OverlayContext } from '@/context/OverlayContext';
import { PortalHost } from '@rn-primitives/portal';
import { useState } from 'react';
import { View } from 'react-native';

/** Renders overlays above `children`, and hides `children` from screen readers while one is open. */
export default function OverlayHost({ children }) {
	const [openCount, setOpenCount] = useState(0);

	function registerOverlay() {
		setOpenCount((count) => count + 1);
		return () => setOpenCount((count) => count - 1);
	}

	return (
		<OverlayContext value={registerOverlay}>
			<View collapsable={false} aria-hidden={openCount > 0} className="flex-1">
				{children}
			</View>
			<PortalHost />
		</OverlayContext>
	);
}
