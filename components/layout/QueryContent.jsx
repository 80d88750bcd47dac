import { LoadErrorState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';

/**
 * Renders `children(...data)` once every query in `queries` has data; until then a skeleton or an
 * error. Use those arguments: React Compiler may read a captured `query.data.field` while loading.
 */
export default function QueryContent({ queries, skeleton = <ListSkeleton />, children }) {
	const failedQueries = queries.filter((query) => query.isError);

	if (failedQueries.length > 0) {
		return <LoadErrorState onRetry={() => failedQueries.forEach((query) => query.refetch())} />;
	}
	if (queries.some((query) => query.isPending)) return skeleton;
	return children(...queries.map((query) => query.data));
}
