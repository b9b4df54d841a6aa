import type { Page } from '@goodround/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedItems<T> {
  /** Undefined until the first page is here. */
  data: T[] | undefined;
  error: Error | null;
  isFetching: boolean;
  hasMore: boolean;
  idOf: (item: T) => string;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

interface Options<T> {
  /** For items that have no `id`. Keep it outside the component. */
  idOf?: (item: T) => string;
}

const ownId = (item: unknown): string => (item as { id: string }).id;

export type LoadPage<T> = (cursor: string | undefined, signal: AbortSignal) => Promise<Page<T>>;
type PagedQuery<T> = UseInfiniteQueryOptions<Page<T>, Error, InfiniteData<Page<T>>, QueryKey, string | null>;

export function pagedQuery<T>(queryKey: QueryKey, loadPage: LoadPage<T>): PagedQuery<T> {
  return {
    queryKey,
    // The first cursor is null, not undefined, to come back unchanged from storage.
    initialPageParam: null,
    queryFn: ({ pageParam, signal }) => loadPage(pageParam ?? undefined, signal),
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function usePagedList<T>(
  queryKey: QueryKey,
  loadPage: LoadPage<T>,
  { idOf = ownId }: Options<T> = {},
): PagedItems<T> {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...pagedQuery(queryKey, loadPage),
    subscribed: useIsFocused(),
  });

  // An item whose rank changes between two pages can come in both.
  const items = useMemo(() => {
    const held = new Set<string>();
    return data?.pages
      .flatMap((page) => page.items)
      .filter((item) => !held.has(idOf(item)) && held.add(idOf(item)));
  }, [data, idOf]);

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // While the held pages are being refreshed, this only waits for them.
    const result = await fetchNextPage({ cancelRefetch: false });
    const grew = result.data?.pages.length !== data?.pages.length;
    if (isFetching && !grew && result.isSuccess) await fetchNextPage({ cancelRefetch: false });
  }

  return { data: items, error, isFetching, hasMore: hasNextPage, idOf, loadMore, refetch };
}
