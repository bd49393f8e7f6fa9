import type {Tx} from '../database/transaction';
import {lockUnit} from '../units/lockUnit';
import {reseal} from '../units/reseal';
import {announce} from '../vehicles/announce';

/** Revokes the phone's key to every vehicle. The caller has locked the account. */
export async function revokeKeys(tx: Tx, phoneId: string): Promise<void> {
  const vehicles = await tx.db
    .selectFrom('vehicleKeys')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .selectAll('vehicles')
    .where('phoneId', '=', phoneId)
    .where('revokedInVersion', 'is', null)
    .orderBy('unitSerial')
    .execute();
  for (const vehicle of vehicles) {
    const unit = await lockUnit(tx, vehicle.unitSerial);
    await tx.db
      .updateTable('vehicleKeys')
      .set({revokedInVersion: unit.configVersion + 1})
      .where('vehicleId', '=', vehicle.id)
      .where('phoneId', '=', phoneId)
      .execute();
    await reseal(tx, unit);
    await announce(tx.db, vehicle, ['vehicles', 'keys']);
  }
}
