import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import type { Page } from '@/api/types';
import type { QueryState } from '@/components/feedback/QueryBoundary';

export interface PagedQuery<Item> extends QueryState<Item[]> {
  refetch: () => Promise<unknown>;
  hasMore: boolean;
  loadMore: () => void;
}

/** A list that the server returns by cursor. Pass `loadMore` to a list's `onEndReached`. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  const loadMore = (): void => void (hasNextPage && !isFetching && fetchNextPage());
  return { data, error, isFetching, refetch, hasMore: hasNextPage, loadMore };
}
