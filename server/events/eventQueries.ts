import type {EventFilter, VehicleEvent} from '@fobless/protocol';
import type {Selectable} from 'kysely';
import type {Db} from '../database/database';
import type {FleetTables} from '../database/fleetTables';
import {olderThan, toPage, type Paging} from '../database/paging';

const MAX_UNREAD_COUNT = 100;

function toEvent(row: Selectable<FleetTables['events']>): VehicleEvent {
  const {id, vehicleId, seq, type, at, lat, lon, value, read} = row;
  return {id, vehicleId, seq, type, at: at.getTime(), lat, lon, value, read};
}

const eventsOf = (db: Db, vehicleId: string) =>
  db.selectFrom('events').where('vehicleId', '=', vehicleId);

export async function listEvents(
  db: Db,
  input: Paging & {vehicleId: string; filter: EventFilter},
) {
  const {vehicleId, filter, cursor, limit} = input;
  const rows = await eventsOf(db, vehicleId)
    .selectAll()
    .$if(filter !== 'all', query =>
      query.where('routine', '=', filter === 'routine'),
    )
    .where(olderThan(cursor, ['at', 'seq']))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toEvent, row => [row.at.getTime(), row.seq]);
}

export async function findEvent(db: Db, vehicleId: string, source: string) {
  const row = await eventsOf(db, vehicleId)
    .selectAll()
    .where('source', '=', source)
    .executeTakeFirst();
  return row && toEvent(row);
}

export async function countUnread(db: Db, vehicleId: string) {
  const rows = await eventsOf(db, vehicleId)
    .select('seq')
    .where('read', '=', false)
    .orderBy('seq', 'desc')
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return {count: rows.length, latestSeq: rows[0]?.seq ?? 0};
}

/** Takes a page from each vehicle's index and merges them, however many are unread. */
export async function listNewAlerts(
  db: Db,
  accountId: string,
  {after, limit}: {after: number; limit: number},
) {
  const rows = await db
    .selectFrom('vehicles')
    .crossJoinLateral(outer =>
      outer
        .selectFrom('events')
        .selectAll('events')
        .whereRef('events.vehicleId', '=', 'vehicles.id')
        .where('read', '=', false)
        .where('seq', '>', after)
        .orderBy('seq')
        .limit(limit + 1)
        .as('unread'),
    )
    .selectAll('unread')
    .where('ownerId', '=', accountId)
    .orderBy('unread.seq')
    .limit(limit + 1)
    .execute();
  return {items: rows.slice(0, limit).map(toEvent), more: rows.length > limit};
}
