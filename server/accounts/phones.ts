import {ApiError, type PhoneIdentity, type Session} from '@fobless/protocol';
import {publish} from '../bus/publish';
import {hashToken, randomToken} from '../crypto/tokens';
import type {AccountRow} from '../database/accountTables';
import {secondsFromNow, type Db} from '../database/database';
import type {Tx} from '../database/transaction';
import {revokeKeys} from '../keys/revokeKeys';
import {toUser} from './accounts';
import {SESSION_LIFE_S} from './sessions';

const phoneIdsOf = (db: Db, accountId: string) =>
  db.selectFrom('phones').select('id').where('accountId', '=', accountId);

async function deleteSession({db}: Tx, accountId: string, phoneId: string) {
  const {numDeletedRows} = await db
    .deleteFrom('sessions')
    .where('phoneId', '=', phoneId)
    .executeTakeFirst();
  if (numDeletedRows > 0) {
    await publish(db, [{kind: 'sessionsEnded', accountId}]);
  }
}

/** A phone has one session. Known by its install id, it keeps its keys from one to the next. */
export async function signPhoneIn(
  tx: Tx,
  account: AccountRow,
  identity: PhoneIdentity,
): Promise<Session> {
  const phone = await tx.db
    .insertInto('phones')
    .values({...identity, accountId: account.id})
    .onConflict(conflict =>
      conflict.columns(['accountId', 'installId']).doUpdateSet(identity),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await deleteSession(tx, account.id, phone.id);
  const token = randomToken();
  await tx.db
    .insertInto('sessions')
    .values({
      phoneId: phone.id,
      tokenHash: hashToken(token),
      expiresAt: secondsFromNow(SESSION_LIFE_S),
    })
    .execute();
  return {token, user: toUser(account), alertCursor: account.eventSeq};
}

/** Revokes the phone's keys and ends its session. The caller has locked the account. */
export async function dismissPhone(tx: Tx, accountId: string, phoneId: string) {
  await phoneIdsOf(tx.db, accountId)
    .where('id', '=', phoneId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await revokeKeys(tx, phoneId);
  await deleteSession(tx, accountId, phoneId);
}

/** The phones keep their keys, and the expired sessions stay so that each can still sign out. */
export async function expireSessions(
  db: Db,
  accountId: string,
  exceptPhoneId: string | null = null,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({expiresAt: new Date(0)})
    .where('phoneId', 'in', phoneIdsOf(db, accountId))
    .where('phoneId', 'is distinct from', exceptPhoneId)
    .execute();
  await publish(db, [{kind: 'sessionsEnded', accountId}]);
}
