import { useTheme } from '@/context/ThemeContext';
import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const TOOTH_PATH =
	'M12 4.2C10.6 3.3 9.2 2.6 7.7 2.6C5 2.6 3.2 4.7 3.2 7.5C3.2 10 4.7 11.6 5.2 14.2C5.8 17.6 6.2 21.4 8.1 21.4C10.3 21.4 9.6 15 12 15C14.4 15 13.7 21.4 15.9 21.4C17.8 21.4 18.2 17.6 18.8 14.2C19.3 11.6 20.8 10 20.8 7.5C20.8 4.7 19 2.6 16.3 2.6C14.8 2.6 13.4 3.3 12 4.2Z';

/** A decorative Feather icon, or "tooth". `color` names a theme token. */
export function Icon({ name, size = 20, color = 'tint' }) {
	const { colors } = useTheme();

	return (
		<View aria-hidden>
			{name === 'tooth' ? (
				<Svg width={size} height={size} viewBox="0 0 24 24">
					<Path
						d={TOOTH_PATH}
						fill="none"
						stroke={colors[color]}
						strokeWidth={2}
						strokeLinejoin="round"
					/>
				</Svg>
			) : (
				<Feather name={name} size={size} color={colors[color]} />
			)}
		</View>
	);
}
