import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';
import { useWindowDimensions } from 'react-native';

export function useIsWideLayout() {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
