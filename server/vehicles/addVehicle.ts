import {
  ApiError,
  DEFAULT_SETTINGS,
  MAX_VEHICLES_PER_ACCOUNT,
} from '@fobless/protocol';
import type {VehicleRow} from '../database/accountTables';
import type {Tx} from '../database/transaction';
import type {LockedUnit} from '../units/lockUnit';
import {ownedVehicles} from './ownership';

/** The caller has locked the account, and reseals the unit. */
export async function addVehicle(
  {db}: Tx,
  ownerId: string,
  unit: LockedUnit,
): Promise<VehicleRow> {
  const owned = await ownedVehicles(db, ownerId);
  if (owned.length >= MAX_VEHICLES_PER_ACCOUNT) {
    throw new ApiError('too_many_vehicles');
  }
  return db
    .insertInto('vehicles')
    .values({
      ...DEFAULT_SETTINGS,
      ownerId,
      unitSerial: unit.serial,
      firstConfigVersion: unit.configVersion + 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
