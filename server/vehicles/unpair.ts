import type {Context} from '../context';
import {inTransaction, type Tx} from '../database/transaction';
import {enqueue} from '../jobs/job';
import {unitFreedMailJob} from '../mail/unitFreedMail';
import {clearWrongCodes} from '../pairing/lockOut';
import {lockUnit, type LockedUnit} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {announce} from './announce';

/** Keys and history go with the vehicle's row. Gives the unowned configuration. */
export async function unpair(tx: Tx, unit: LockedUnit): Promise<Uint8Array> {
  const {vehicle} = unit;
  if (vehicle) {
    await tx.db.deleteFrom('vehicles').where('id', '=', vehicle.id).execute();
    await announce(tx.db, vehicle, ['vehicles']);
  }
  await clearWrongCodes(tx, unit);
  return reseal(tx, unit);
}

/** The operator's unpairing, which the owner is told of by mail. False if there was no owner. */
export const freeUnit = (context: Context, serial: string): Promise<boolean> =>
  inTransaction(context, async tx => {
    const unit = await lockUnit(tx, serial);
    await unpair(tx, unit);
    if (unit.vehicle) {
      const {ownerId: accountId, nickname} = unit.vehicle;
      await enqueue(tx.db, unitFreedMailJob, {accountId, nickname, serial});
    }
    return unit.vehicle !== undefined;
  });
