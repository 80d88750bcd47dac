import LockScreen from '@/components/lock/LockScreen';
import { useIsLocked, useLockState } from '@/context/LockContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

const LOCKED_CONTENT_PROPS = {
	'aria-hidden': true,
	inert: true,
	// An autoFocus input or the Tab key can focus a view that takes no touches.
	onFocus: () => Keyboard.dismiss(),
	// Android delivers a hardware keyboard's Enter key to the focused control as a click.
	onClickCapture: (event) => event.stopPropagation(),
};

function BackButtonBlocker() {
	useBackHandler(true, () => {});
	return null;
}

// The latest back handler receives the press, and a route that a link opens can subscribe its own.
// The key subscribes the blocker again after each navigation.
function BackButtonGuard() {
	return <BackButtonBlocker key={usePathname()} />;
}

/**
 * Keeps `children` mounted, but hidden and unreachable while the app is locked. With the lock on it
 * also covers them in the background, because the first frame of a return precedes the decision.
 */
export default function LockBoundary({ children }) {
	const isLocked = useIsLocked();
	const isCovered = useLockState((state) => state.isEnabled && state.backgroundedAt !== null);

	useEffect(() => {
		if (isLocked) Keyboard.dismiss();
	}, [isLocked]);

	return (
		<>
			<View
				testID="lockable-content"
				collapsable={false}
				style={{ flex: 1, pointerEvents: isLocked ? 'none' : 'auto' }}
				{...(isLocked && LOCKED_CONTENT_PROPS)}
			>
				{children}
			</View>
			{(isLocked || isCovered) && (
				<View testID="lock-cover" className="absolute inset-0 bg-background">
					{isLocked && <LockScreen />}
				</View>
			)}
			{isLocked && <BackButtonGuard />}
		</>
	);
}
