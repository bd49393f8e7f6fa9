import {
  CHALLENGE_BYTES,
  pairingAnswer,
  toBase64,
  type CheckedInputOf,
} from '@fobless/protocol';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {NOW, secondsFromNow} from '../database/database';
import type {Tx} from '../database/transaction';
import type {LockedUnit} from '../units/lockUnit';

const CHALLENGE_LIFE_S = 5 * 60;

export async function issueChallenge(
  {db}: Tx,
  accountId: string,
  serial: string,
): Promise<string> {
  const challenge = toBase64(nodeCrypto.randomBytes(CHALLENGE_BYTES));
  const expiresAt = secondsFromNow(CHALLENGE_LIFE_S);
  await db
    .insertInto('pairingChallenges')
    .values({challenge, accountId, serial, expiresAt})
    .execute();
  return challenge;
}

/** Whether the unit answered this account's challenge. Spends the challenge either way. */
export async function isAtTheCar(
  {db}: Tx,
  accountId: string,
  unit: LockedUnit,
  {challenge, epoch, answer}: CheckedInputOf<'registerUnit'>,
): Promise<boolean> {
  const {numDeletedRows} = await db
    .deleteFrom('pairingChallenges')
    .where('challenge', '=', challenge)
    .where('accountId', '=', accountId)
    .where('serial', '=', unit.serial)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
  const expected = pairingAnswer(
    nodeCrypto,
    {...unit, epoch},
    Buffer.from(challenge, 'base64'),
  );
  return (
    numDeletedRows > 0 &&
    epoch >= unit.epoch &&
    nodeCrypto.equal(expected, Buffer.from(answer, 'base64'))
  );
}
