import {useMemo} from 'react';
import type {Page} from '../store/api/catchUp';

interface InfiniteQuery<Item> {
  currentData?: {pages: Page<Item>[]};
  error?: object;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
  refetch(options: {refetchCachedPages: boolean}): Promise<unknown>;
}

/** The pages read so far, as one list. `items` is undefined until the first arrives. */
export function usePages<Item>(query: InfiniteQuery<Item>) {
  const {currentData, error, hasNextPage, isFetching} = query;
  return {
    items: useMemo(
      () => currentData?.pages.flatMap(page => page.items),
      [currentData],
    ),
    error,
    hasMore: hasNextPage,
    busy: isFetching,
    loadMore: query.fetchNextPage,
    // A pull comes from the top of the list, where the older pages are not needed.
    refresh: () => query.refetch({refetchCachedPages: false}),
  };
}

export type Pages<Item> = ReturnType<typeof usePages<Item>>;
