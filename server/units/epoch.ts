import type {Context} from '../context';
import {inTransaction, type Tx} from '../database/transaction';
import {announce} from '../vehicles/announce';
import {lockUnit, type LockedUnit} from './lockUnit';
import {reseal} from './reseal';

/** A wiped unit already refuses every older key, so there is no removal to wait for. */
export async function dropOlderKeys({db}: Tx, {vehicle}: LockedUnit) {
  if (vehicle) {
    await db
      .deleteFrom('vehicleKeys')
      .where('vehicleId', '=', vehicle.id)
      .execute();
    await announce(db, vehicle, ['vehicles', 'keys']);
  }
}

/** Takes on the epoch that a unit has proved on its link, if it is higher. The owner stays. */
export const acceptEpoch = (
  context: Context,
  serial: string,
  epoch: number,
): Promise<void> =>
  inTransaction(context, async tx => {
    const unit = await lockUnit(tx, serial);
    if (epoch > unit.epoch) {
      await dropOlderKeys(tx, unit);
      await reseal(tx, unit, epoch);
    }
  });
