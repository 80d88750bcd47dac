import { LoadErrorState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';

/** Renders `children()` once every query in `queries` has data; until then a skeleton or an error. */
export default function QueryContent({ queries, skeleton = <ListSkeleton />, children }) {
	const failedQueries = queries.filter((query) => query.isError);

	if (failedQueries.length > 0) {
		return <LoadErrorState onRetry={() => failedQueries.forEach((query) => query.refetch())} />;
	}
	return queries.some((query) => query.isPending) ? skeleton : children();
}
