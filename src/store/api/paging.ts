import type {BaseQueryApi, InfiniteData} from '@reduxjs/toolkit/query';
import type {Api} from '../../services/Api';
import {catchUp, type Cursor, type Page} from './catchUp';
import {cloudApi, type CloudState} from './cloudApi';
import {inSession} from './endpointOf';

export const LARGEST_PAGE = 200;

/** The first page is short, so that it shows soon. */
const pageAt = (cursor: Cursor) =>
  cursor === null ? {} : {cursor, limit: LARGEST_PAGE};

/** The pages that a change on the server has put out of date. A pull to refresh starts from none. */
function outdatedPages<Item>({
  getState,
  queryCacheKey = '',
  startReason,
}: BaseQueryApi): Page<Item>[] {
  const {queries} = (getState() as CloudState)[cloudApi.reducerPath];
  const data = queries[queryCacheKey]?.data as
    InfiniteData<Page<Item>, Cursor> | undefined;
  return startReason === 'invalidation' && data ? data.pages : [];
}

/** An infinite query over a list that the server gives latest first. */
export const latestFirst = <Arg, Item extends {id: string}>(
  list: (
    api: Api,
    input: Arg & ReturnType<typeof pageAt>,
  ) => Promise<Page<Item>>,
) => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: ({nextCursor}: Page<Item>): Cursor => nextCursor,
    // `catchUp` gives all the rows back as one page.
    refetchCachedPages: false,
  },
  queryFn: (
    {queryArg, pageParam}: {queryArg: Arg; pageParam: Cursor},
    query: BaseQueryApi,
  ) =>
    inSession((input: Arg, {api}) => {
      const read = (cursor: Cursor) => list(api, {...input, ...pageAt(cursor)});
      return pageParam === null
        ? catchUp(read, () => outdatedPages<Item>(query))
        : read(pageParam);
    }).queryFn(queryArg, query),
});

export async function readAllPages<Item>(
  read: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages.flat();
}
