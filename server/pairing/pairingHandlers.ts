import {
  ApiError,
  phoneSecret,
  toBase64,
  type CheckedInputOf,
} from '@fobless/protocol';
import {lockAccountOf} from '../accounts/lockAccount';
import type {LiveSession} from '../accounts/sessions';
import type {Context} from '../context';
import {nodeCrypto} from '../crypto/nodeCrypto';
import {inTransaction, type Tx} from '../database/transaction';
import type {Handlers} from '../http/handlers';
import {issueKey} from '../keys/issueKey';
import {dropOlderKeys} from '../units/epoch';
import {lockUnit} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {addVehicle} from '../vehicles/addVehicle';
import {readVehicle} from '../vehicles/readVehicles';
import {isAtTheCar, issueChallenge} from './challenges';
import {clearWrongCodes, countWrongCode} from './lockOut';

/** Ownership comes first, so that a stranger's tries never lock the owner out. */
async function lockPairableUnit(tx: Tx, accountId: string, serial: string) {
  const unit = await lockUnit(tx, serial);
  if (unit.vehicle && unit.vehicle.ownerId !== accountId) {
    throw new ApiError('unit_owned');
  }
  if (unit.lockedForS > 0) {
    throw new ApiError('pairing_locked', {retryAfterS: unit.lockedForS});
  }
  return unit;
}

/** Returns, and does not throw, a refusal whose spent challenge or counted try must commit. */
async function register(
  tx: Tx,
  session: LiveSession,
  input: CheckedInputOf<'registerUnit'>,
) {
  const {accountId} = session;
  const {serial, code, epoch} = input;
  const phone = await lockAccountOf(tx, session);
  const unit = await lockPairableUnit(tx, accountId, serial);
  if (!(await isAtTheCar(tx, accountId, unit, input))) {
    return new ApiError('pairing_failed');
  }
  if (!nodeCrypto.equal(Buffer.from(code), Buffer.from(unit.code))) {
    await countWrongCode(tx, unit);
    return new ApiError('wrong_code');
  }
  await clearWrongCodes(tx, unit);
  if (epoch > unit.epoch) {
    await dropOlderKeys(tx, unit);
  }
  const vehicle = unit.vehicle ?? (await addVehicle(tx, accountId, unit));
  const keyId = await issueKey(tx, vehicle, phone);
  await reseal(tx, unit, epoch);
  return {
    vehicle: await readVehicle(tx.db, vehicle.id),
    keyId,
    secret: toBase64(phoneSecret(nodeCrypto, {...unit, epoch}, keyId)),
  };
}

export const pairingHandlers = (context: Context) =>
  ({
    startPairing: ({serial}, {session: {accountId}}) =>
      inTransaction(context, async tx => {
        await lockPairableUnit(tx, accountId, serial);
        return {challenge: await issueChallenge(tx, accountId, serial)};
      }),

    async registerUnit(input, {session}) {
      const outcome = await inTransaction(context, tx =>
        register(tx, session, input),
      );
      if (outcome instanceof ApiError) {
        throw outcome;
      }
      return outcome;
    },
  }) satisfies Partial<Handlers>;
