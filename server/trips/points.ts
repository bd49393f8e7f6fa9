import type {LatLon, ReportOf, TripPoint} from '@fobless/protocol';
import {sql} from 'kysely';
import type {Db} from '../database/database';
import type {FleetTables} from '../database/fleetTables';
import {readCursor, toPage, type Paging} from '../database/paging';

export interface NewPoint {
  trip: {id: number};
  at: number;
  report: ReportOf<'point'>;
}

const E7 = 1e7;
const E1 = 10;

export async function storePoints(db: Db, points: NewPoint[]): Promise<void> {
  if (points.length === 0) {
    return;
  }
  // An array literal of whole numbers needs none of the driver's quoting.
  const column = (valueOf: (point: NewPoint) => number) =>
    `{${points.map(valueOf).join()}}`;
  await sql`
    insert into trip_points
      (at_ms, trip_id, seq, lat_e7, lon_e7, distance_m, speed_e1, limit_kmh)
    select
      unnest(${column(({at}) => at)}::bigint[]),
      unnest(${column(({trip}) => trip.id)}::integer[]),
      unnest(${column(({report}) => report.seq)}::integer[]),
      unnest(${column(({report}) => Math.round(report.lat * E7))}::integer[]),
      unnest(${column(({report}) => Math.round(report.lon * E7))}::integer[]),
      unnest(${column(({report}) => report.distanceM)}::integer[]),
      unnest(${column(({report}) => Math.round(report.speedKmh * E1))}::smallint[]),
      unnest(${column(({report}) => report.limitKmh)}::smallint[])
    on conflict do nothing
  `.execute(db);
}

const toPoint = (
  row: Omit<FleetTables['tripPoints'], 'tripId' | 'distanceM'>,
): TripPoint => ({
  t: row.atMs,
  lat: row.latE7 / E7,
  lon: row.lonE7 / E7,
  speedKmh: row.speedE1 / E1,
  limitKmh: row.limitKmh,
});

export async function listPoints(
  db: Db,
  tripId: number,
  {cursor, limit}: Paging,
) {
  const afterSeq = cursor === undefined ? -1 : readCursor(cursor)[1];
  const rows = await db
    .selectFrom('tripPoints')
    .select(['seq', 'atMs', 'latE7', 'lonE7', 'speedE1', 'limitKmh'])
    .where('tripId', '=', tripId)
    .where('seq', '>', sql<number>`${afterSeq}::bigint`)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toPoint, row => [row.atMs, row.seq]);
}

/** For a query on `trips`: where the trip's first or last point lies. */
export const placeAt = (end: 'first' | 'last') => sql<LatLon | null>`(
  select json_build_object('lat', lat_e7 / 1e7, 'lon', lon_e7 / 1e7)
  from trip_points where trip_id = trips.id
  order by seq ${end === 'first' ? sql`asc` : sql`desc`} limit 1
)`;
