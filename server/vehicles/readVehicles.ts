import {toBase64, type Vehicle} from '@fobless/protocol';
import type {InferResult} from 'kysely';
import type {Db} from '../database/database';

const withConfig = (db: Db) =>
  db
    .selectFrom('vehicles')
    .innerJoin('units', 'serial', 'unitSerial')
    .selectAll('vehicles')
    .select(['configVersion', 'sealedConfig']);

const toVehicle = ({
  firstConfigVersion: _,
  ...row
}: InferResult<ReturnType<typeof withConfig>>[number]): Vehicle => ({
  ...row,
  sealedConfig: toBase64(row.sealedConfig),
  serviceUntil: row.serviceUntil?.getTime() ?? null,
  createdAt: row.createdAt.getTime(),
});

export const readVehicle = async (db: Db, id: string): Promise<Vehicle> =>
  toVehicle(
    await withConfig(db).where('id', '=', id).executeTakeFirstOrThrow(),
  );

export async function readVehiclesOf(
  db: Db,
  accountId: string,
): Promise<Vehicle[]> {
  const rows = await withConfig(db)
    .where('ownerId', '=', accountId)
    .orderBy('vehicles.createdAt')
    .execute();
  return rows.map(toVehicle);
}
