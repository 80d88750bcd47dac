import { View } from 'react-native';

/** Keeps a list to a readable width on a tablet. */
export default function ReadableColumn({ children }) {
	return <View className="w-full max-w-readable flex-1 self-center pt-1">{children}</View>;
}
