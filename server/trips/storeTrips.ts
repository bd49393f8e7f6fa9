import {sql} from 'kysely';
import {changesOf, type BusMessage} from '../bus/messages';
import type {Db} from '../database/database';
import {closeAbandonedTrips} from './closeAbandonedTrips';

/** How a unit names a trip. */
interface TripName {
  vehicleId: string;
  epoch: number;
  startSeq: number;
}

/** What a batch of reports says about one trip. */
export interface TripNews extends TripName {
  /** Filled in by `storeTrips`. */
  id: number;
  ownerId: string;
  startAt: Date;
  endAt: Date | null;
  distanceM: number;
  maxSpeedKmh: number;
}

export const tripKey = ({vehicleId, epoch, startSeq}: TripName): string =>
  `${vehicleId}/${epoch}/${startSeq}`;

/** Opens, updates and closes trips, given by their `tripKey`. Gives the changes to publish. */
export async function storeTrips(
  trx: Db,
  trips: Map<string, TripNews>,
): Promise<BusMessage[]> {
  if (trips.size === 0) {
    return [];
  }
  const all = [...trips.values()];
  const news = sql`
    json_to_recordset(${JSON.stringify(all)}) as news (
      "vehicleId" uuid, epoch integer, "startSeq" integer, "startAt" timestamptz,
      "endAt" timestamptz, "distanceM" integer, "maxSpeedKmh" double precision
    )`;
  const isSameTrip = sql`
    (trips.vehicle_id, trips.epoch, trips.start_seq) = ("vehicleId", news.epoch, "startSeq")`;

  // Not one upsert, which would use up an id for every trip that is there already.
  const opened = await sql<TripName>`
    insert into trips (vehicle_id, epoch, start_seq, start_at, distance_m, max_speed_kmh)
    select "vehicleId", epoch, "startSeq", "startAt", 0, 0 from ${news}
    where (select id from trips where ${isSameTrip}) is null
    on conflict (vehicle_id, epoch, start_seq) do nothing
    returning vehicle_id, epoch, start_seq
  `.execute(trx);
  const updated = await sql<TripName & {id: number}>`
    update trips set
      distance_m = greatest(distance_m, "distanceM"),
      max_speed_kmh = greatest(max_speed_kmh, "maxSpeedKmh"),
      end_at = case when "endAt" is null then end_at
        else coalesce(end_at, greatest(start_at, "endAt")) end,
      lookup_at = case when "endAt" is null and start_address is not null then lookup_at
        else now() end
    from ${news} where ${isSameTrip}
    returning id, vehicle_id, trips.epoch, start_seq
  `.execute(trx);
  for (const row of updated.rows) {
    const trip = trips.get(tripKey(row));
    if (trip) {
      trip.id = row.id;
    }
  }

  const started = opened.rows.flatMap(row => trips.get(tripKey(row)) ?? []);
  await closeAbandonedTrips(
    trx,
    started.map(trip => trip.vehicleId),
  );
  return changesOf('trips', [...started, ...all.filter(trip => trip.endAt)]);
}
