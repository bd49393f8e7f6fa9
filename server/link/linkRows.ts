import type {Db} from '../database/database';

/** Records that these units are on `node`, and gives each its new link number. */
export async function claimLinks(db: Db, node: number, serials: string[]) {
  const rows = await db
    .insertInto('unitLinks')
    .values(serials.toSorted().map(serial => ({serial, node, linkNo: 1})))
    .onConflict(clash =>
      clash
        .column('serial')
        .doUpdateSet(eb => ({node, linkNo: eb('unitLinks.linkNo', '+', 1)})),
    )
    .returning(['serial', 'linkNo'])
    .execute();
  return new Map(rows.map(({serial, linkNo}) => [serial, linkNo]));
}

/** Gives the links that it released: a unit that has moved to another process is left alone. */
export const releaseLinks = (db: Db, node: number, serials: string[]) =>
  db
    .updateTable('unitLinks')
    .set({node: null})
    .where('node', '=', node)
    .where('serial', 'in', serials)
    .returning(outer => [
      'serial',
      'linkNo',
      outer
        .selectFrom('vehicles')
        .select('id')
        .whereRef('unitSerial', '=', 'serial')
        .as('vehicleId'),
    ])
    .execute();

/** Each unit's latest link number, and its vehicle's stored state. */
export async function readLinks(db: Db, serials: string[]) {
  const rows = await db
    .selectFrom('unitLinks')
    .leftJoin('vehicles', 'vehicles.unitSerial', 'unitLinks.serial')
    .leftJoin('vehicleStates', 'vehicleStates.vehicleId', 'vehicles.id')
    .select(['serial', 'linkNo', 'state'])
    .where('serial', 'in', serials)
    .execute();
  return new Map(rows.map(row => [row.serial, row]));
}

export async function findLinkNode(db: Db, serial: string) {
  const row = await db
    .selectFrom('unitLinks')
    .select('node')
    .where('serial', '=', serial)
    .executeTakeFirst();
  return row?.node ?? null;
}
