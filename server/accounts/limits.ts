import {ApiError} from '@fobless/protocol';
import {sql} from 'kysely';
import type {Context} from '../context';
import {secondsFromNow, secondsUntil} from '../database/database';

export interface Limit {
  /** What is counted, and for whom. It is stored only as a keyed hash. */
  key: string[];
  max: number;
  windowS: number;
  message?: string;
}

/**
 * Counts a try before it is made, in one statement, so that tries made at once
 * or on several processes cannot pass the limit together. Gives a function that
 * takes the try back.
 */
export async function countTry({db, secrets}: Context, limit: Limit) {
  const key = secrets.digest(...limit.key);
  const isOver = sql`counters.expires_at <= now()`;
  const {count, retryAfterS} = await db
    .insertInto('counters')
    .values({key, count: 1, expiresAt: secondsFromNow(limit.windowS)})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else counters.count + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else counters.expires_at end`,
      }),
    )
    .returning(['count', secondsUntil('expiresAt').as('retryAfterS')])
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    throw new ApiError('rate_limited', {message: limit.message, retryAfterS});
  }
  return () =>
    db
      .updateTable('counters')
      .set({count: sql`greatest(count - 1, 0)`})
      .where('key', '=', key)
      .execute();
}
