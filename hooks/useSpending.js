import { getSpending } from '@/database/spending';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useSpending() {
	return useDatabaseQuery('spending', getSpending);
}
