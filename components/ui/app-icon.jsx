import ICON_SOURCE from '@/assets/images/icon-small.png';
import { Image } from 'expo-image';

const ICON_STYLE = { width: 88, height: 88, borderRadius: 20 };

export function AppIcon() {
	return <Image source={ICON_SOURCE} accessibilityLabel="Dentary" style={ICON_STYLE} />;
}
