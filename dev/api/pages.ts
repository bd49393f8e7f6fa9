import {ApiError} from '@fobless/protocol';

interface Paging {
  cursor?: string;
  limit: number;
}

function pageFrom<Item>(
  items: Item[],
  {cursor, limit}: Paging,
  cursorOf: (item: Item, index: number) => string,
) {
  const start =
    cursor === undefined
      ? 0
      : items.findIndex((item, index) => cursorOf(item, index) === cursor);
  if (start < 0) {
    throw new ApiError('invalid_input', {field: 'cursor'});
  }
  const end = start + limit;
  const next = items[end];
  return {
    items: items.slice(start, end),
    nextCursor: next === undefined ? null : cursorOf(next, end),
  };
}

/** For a list that grows only at its end. */
export const pageInOrder = <Item>(items: Item[], paging: Paging) =>
  pageFrom(items, paging, (_item, index) => String(index));

/** `items` are in the order stored, which settles equal times. */
export const pageLatestFirst = <Item extends {id: string}>(
  items: Item[],
  timeOf: (item: Item) => number,
  paging: Paging,
) =>
  pageFrom(
    items.toReversed().sort((a, b) => timeOf(b) - timeOf(a)),
    paging,
    ({id}) => id,
  );
