import type {Transaction} from 'kysely';
import type {Context} from '../context';
import type {Tables} from './database';
import {isDeadlock} from './faults';

const MAX_TRIES = 3;

/** A context whose `db` is an open transaction. */
export type Tx = Context & {db: Transaction<Tables>};

/** `work` runs again after a deadlock, so it must touch nothing but the database. */
export async function inTransaction<Result>(
  context: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await context.db
        .transaction()
        .execute(db => work({...context, db}));
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRIES) {
        throw error;
      }
    }
  }
}
