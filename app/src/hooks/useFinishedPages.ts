import type { Task } from '@overto/domain/tasks/task';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from './useSession';
import { useIsOnline } from './useSurroundings';

/** Brings older finished tasks onto the device, a page at a time. */
export function useFinishedPages(): {
  hasMore: boolean;
  isLoading: boolean;
  error: unknown;
  loadMore(): void;
} {
  const { account, sync } = useSession();
  const { data, hasNextPage, isFetching, error, fetchNextPage } = useInfiniteQuery({
    queryKey: [account.id, 'finishedPages'],
    enabled: useIsOnline(),
    initialPageParam: null as Task | null,
    queryFn: ({ pageParam }) => sync.loadFinished(pageParam),
    getNextPageParam: ({ tasks, isLast }) => (isLast ? undefined : tasks.at(-1)),
  });
  return { hasMore: !data || hasNextPage, isLoading: isFetching, error, loadMore: fetchNextPage };
}
