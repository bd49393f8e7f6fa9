import {ApiError} from '@fobless/protocol';
import {sql} from 'kysely';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {hashToken, randomCode, randomToken} from '../crypto/tokens';
import {NOW, secondsFromNow} from '../database/database';
import type {Tx} from '../database/transaction';

export const MAIL_LIFE_S = 15 * 60;
const TRIES_PER_CODE = 5;
/** A mail may arrive after the owner has asked for another. Each live code also helps a guesser. */
const LIVE_CODES = 2;

/** Stores the hashes of a new link and code. Earlier links stay live, whoever asks for this one. */
export async function issueSignInSecrets(
  {db, secrets}: Context,
  email: string,
) {
  const token = randomToken();
  const code = randomCode();
  const tokenHash = hashToken(token);
  await db
    .insertInto('signInMails')
    .values({
      tokenHash,
      email,
      codeHash: secrets.digest('sign-in', email, code),
      expiresAt: secondsFromNow(MAIL_LIFE_S),
    })
    .execute();
  const withdraw = () =>
    db.deleteFrom('signInMails').where('tokenHash', '=', tokenHash).execute();
  return {token, code, withdraw};
}

/** Uses up a try, and gives the token hash of the mail that had this code. */
export async function tryCode(
  {db, secrets}: Context,
  email: string,
  code: string,
): Promise<Uint8Array> {
  const latest = db
    .selectFrom('signInMails')
    .select('tokenHash')
    .where('email', '=', email)
    .where('expiresAt', '>', NOW)
    .orderBy('expiresAt', 'desc')
    .limit(LIVE_CODES)
    .forUpdate();
  const mails = await db
    .updateTable('signInMails')
    .set({tries: sql`tries + 1`})
    .where('tokenHash', 'in', latest)
    .where('tries', '<', TRIES_PER_CODE)
    .returning(['tokenHash', 'codeHash'])
    .execute();
  const given = secrets.digest('sign-in', email, code);
  const match = mails.find(({codeHash}) => nodeCrypto.equal(codeHash, given));
  if (!match) {
    throw new ApiError(mails.length > 0 ? 'wrong_code' : 'code_expired');
  }
  return match.tokenHash;
}

/** Gives the address that the mail went to. Its other mails are spent with it. */
export async function spendMail({db}: Tx, tokenHash: Uint8Array) {
  const {email} = await db
    .deleteFrom('signInMails')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', NOW)
    .returning('email')
    .executeTakeFirstOrThrow(() => new ApiError('code_expired'));
  await db.deleteFrom('signInMails').where('email', '=', email).execute();
  return email;
}
