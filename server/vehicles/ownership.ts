import {ApiError} from '@fobless/protocol';
import type {VehicleRow} from '../database/accountTables';
import type {Db} from '../database/database';

const ownedBy = (db: Db, accountId: string) =>
  db.selectFrom('vehicles').where('ownerId', '=', accountId);

/** Another account's vehicle gets the same answer as one that never existed. */
export const requireOwnedVehicle = (
  db: Db,
  accountId: string,
  vehicleId: string,
): Promise<VehicleRow> =>
  ownedBy(db, accountId)
    .selectAll()
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));

/** In the order of their serials, which is the order in which units are locked. */
export const ownedVehicles = (db: Db, accountId: string) =>
  ownedBy(db, accountId)
    .select(['id', 'unitSerial'])
    .orderBy('unitSerial')
    .execute();

export async function ownedVehicleIds(
  db: Db,
  accountId: string,
  vehicleIds: string[],
): Promise<string[]> {
  const owned = await ownedVehicles(db, accountId);
  return owned.map(({id}) => id).filter(id => vehicleIds.includes(id));
}
