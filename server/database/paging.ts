import {ApiError, timeSchema} from '@fobless/protocol';
import {sql} from 'kysely';
import * as z from 'zod';

/** A row's place in a list: its time, and a number that breaks ties. */
const placeSchema = z.tuple([timeSchema, z.int()]);
type Place = z.infer<typeof placeSchema>;

export interface Paging {
  cursor?: string;
  limit: number;
}

export function readCursor(cursor: string): Place {
  const parts = /^(\d+)_(\d+)$/.exec(cursor)?.slice(1);
  const place = placeSchema.safeParse(parts?.map(Number));
  if (!place.success) {
    throw new ApiError('invalid_input', {
      field: 'cursor',
      message: 'The cursor is not the nextCursor of a page.',
    });
  }
  return place.data;
}

/** The rows that follow the cursor in a list that runs latest first. */
export function olderThan(
  cursor: string | undefined,
  columns: [string, string],
) {
  if (cursor === undefined) {
    return sql.lit(true);
  }
  const [time, tieBreak] = readCursor(cursor);
  const place = sql.join(columns.map(column => sql.ref(column)));
  return sql<boolean>`(${place}) < (${new Date(time)}, ${tieBreak}::bigint)`;
}

/** Takes rows fetched with a limit of `limit + 1`. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  placeOf: (row: Row) => Place,
) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? placeOf(last).join('_') : null,
  };
}
