export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Null asks for the first page. */
export type Cursor = string | null;

export const LARGEST_PAGE = 200;

/** A short first page shows soon. Long ones follow, since a change has each fetched again. */
export const pageAt = (cursor: Cursor) =>
  cursor === null ? {} : {cursor, limit: LARGEST_PAGE};

export const byCursor = {
  initialPageParam: null,
  getNextPageParam: ({nextCursor}: Page<unknown>): Cursor => nextCursor,
};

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
