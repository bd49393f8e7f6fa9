import {ApiError} from '@fobless/protocol';
import {secondsUntil} from '../database/database';
import type {Tx} from '../database/transaction';
import {openSecrets} from './factorySecrets';

/**
 * Whatever changes a unit's owner, keys or configuration locks the unit first,
 * and the account before that if it needs both.
 */
export async function lockUnit({db, secrets}: Tx, serial: string) {
  const {sealedSecrets, ...row} = await db
    .selectFrom('units')
    .select(['sealedSecrets', 'epoch', 'configVersion', 'sealedConfig'])
    .select(['wrongCodes', secondsUntil('pairingLockedUntil').as('lockedForS')])
    .where('serial', '=', serial)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unknown_unit'));
  // A query of its own, to see what the last holder of the lock committed.
  const vehicle = await db
    .selectFrom('vehicles')
    .selectAll()
    .where('unitSerial', '=', serial)
    .executeTakeFirst();
  return {...row, ...openSecrets(secrets, serial, sealedSecrets), vehicle};
}

/** The unit and its vehicle, as they were when it was locked. */
export type LockedUnit = Awaited<ReturnType<typeof lockUnit>>;

/** Refuses a vehicle that was unpaired since it was read. */
export async function lockUnitOf(
  tx: Tx,
  {id, unitSerial}: {id: string; unitSerial: string},
) {
  const {vehicle, ...unit} = await lockUnit(tx, unitSerial);
  if (vehicle?.id !== id) {
    throw new ApiError('not_found');
  }
  return {...unit, vehicle};
}
