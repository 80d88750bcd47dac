import { Overlay } from '@/components/ui/overlay';
import { useTheme } from '@/context/ThemeContext';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/**
 * Dims the app beneath a dialog or sheet, and keeps its children above the keyboard.
 * It applies the theme variables itself, because a portal may render outside the themed view.
 */
export function Scrim({ justifyContent, onPress, children }) {
	const { variables } = useTheme();

	return (
		<Overlay>
			<View className="flex-1 overflow-hidden bg-scrim/60" style={variables}>
				<KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent }}>
					<Pressable
						aria-hidden
						accessible={false}
						tabIndex={-1}
						onPress={onPress}
						className="absolute inset-0"
					/>
					{children}
				</KeyboardAvoidingView>
			</View>
		</Overlay>
	);
}
