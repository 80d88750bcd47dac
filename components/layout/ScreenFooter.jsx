import { View } from 'react-native';

/** Pins a screen's main action beneath its scrolling content. */
export default function ScreenFooter({ children }) {
	return (
		<View className="border-t border-border">
			<View className="w-full max-w-readable gap-2.5 self-center px-4 py-3">{children}</View>
		</View>
	);
}
