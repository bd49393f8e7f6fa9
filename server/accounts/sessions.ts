import {hashToken} from '../crypto/tokens';
import {NOW, secondsFromNow, secondsUntil, type Db} from '../database/database';

const DAY_S = 24 * 3600;
/** A session ends after this long without use. */
export const SESSION_LIFE_S = 90 * DAY_S;

export interface LiveSession {
  id: string;
  accountId: string;
  phoneId: string;
  expiresAt: Date;
}

/** Finds an expired session too. */
export const findAnySession = (db: Db, token: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('phones', 'phones.id', 'sessions.phoneId')
    .select(['sessions.id', 'accountId', 'phoneId', 'expiresAt'])
    .select(secondsUntil('expiresAt').as('leftS'))
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();

/** Null for an unknown or expired token. Use renews a session, with one write a day at most. */
export async function findSession(
  db: Db,
  token: string,
): Promise<LiveSession | null> {
  const session = await findAnySession(db, token);
  if (!session?.leftS) {
    return null;
  }
  if (session.leftS > SESSION_LIFE_S - DAY_S) {
    return session;
  }
  const renewed = await db
    .updateTable('sessions')
    .set({expiresAt: secondsFromNow(SESSION_LIFE_S)})
    .where('id', '=', session.id)
    .where('expiresAt', '>', NOW)
    .returning('expiresAt')
    .executeTakeFirst();
  return renewed ? {...session, ...renewed} : null;
}
