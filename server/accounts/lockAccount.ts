import {ApiError} from '@fobless/protocol';
import {NOW} from '../database/database';
import type {Tx} from '../database/transaction';
import type {LiveSession} from './sessions';

/** Changes to one account's phones, sessions and set of vehicles take turns. */
export async function lockAccount({db}: Tx, accountId: string): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}

/**
 * Gives the session's phone. It checks the session again under the lock, so
 * that a phone which is being removed cannot slip in a new key or password.
 */
export async function lockAccountOf(tx: Tx, session: LiveSession) {
  await lockAccount(tx, session.accountId);
  return tx.db
    .selectFrom('sessions')
    .innerJoin('phones', 'phones.id', 'phoneId')
    .select(['phones.id', 'name'])
    .where('sessions.id', '=', session.id)
    .where('expiresAt', '>', NOW)
    .executeTakeFirstOrThrow(() => new ApiError('session_expired'));
}
