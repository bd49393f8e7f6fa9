import {shallowEqual} from 'react-redux';

/** Null asks for the first page, and follows the last. */
export type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/**
 * Brings a latest-first list up to date. News is at the top, so it reads until
 * a page ends on a row that is held unchanged, and keeps the held rows below it.
 */
export async function catchUp<Item extends {id: string}>(
  read: (cursor: Cursor) => Promise<Page<Item>>,
  heldPages: () => Page<Item>[],
): Promise<Page<Item>> {
  const fresh: Item[] = [];
  for (let cursor: Cursor = null; ;) {
    const {items, nextCursor}: Page<Item> = await read(cursor);
    fresh.push(...items);
    // Taken after the call, since a row may have been marked as read during it.
    const pages = heldPages();
    const held = pages.flatMap(page => page.items);
    const last = items.at(-1);
    const join = held.findIndex(({id}) => id === last?.id);

    if (nextCursor !== null && shallowEqual(held[join], last)) {
      return {
        items: [...fresh, ...held.slice(join + 1)],
        nextCursor: pages.at(-1)?.nextCursor ?? null,
      };
    }
    if (nextCursor === null || fresh.length >= held.length) {
      return {items: fresh, nextCursor};
    }
    cursor = nextCursor;
  }
}
