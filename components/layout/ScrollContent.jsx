import { ScrollView } from 'react-native';

/** Scrolling screen content, kept to a readable width. */
export default function ScrollContent({ children }) {
	return (
		<ScrollView contentContainerClassName="w-full max-w-readable gap-2.5 self-center px-4 pb-6 pt-1">
			{children}
		</ScrollView>
	);
}
