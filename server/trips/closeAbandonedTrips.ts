import {sql} from 'kysely';
import {changesOf, type BusMessage} from '../bus/messages';
import type {Db} from '../database/database';

/**
 * Ends at its last point each trip whose end will never come, because its unit
 * was wiped or has begun another. Gives the changes to publish.
 */
export async function closeAbandonedTrips(
  db: Db,
  vehicleIds: string[],
): Promise<BusMessage[]> {
  if (vehicleIds.length === 0) {
    return [];
  }
  const {rows} = await sql<{vehicleId: string; ownerId: string}>`
    update trips set
      lookup_at = now(),
      (end_at, distance_m) = (
        select
          greatest(trips.start_at, to_timestamp(max(at_ms) / 1000.0)),
          greatest(trips.distance_m, max(trip_points.distance_m))
        from trip_points where trip_id = trips.id
      )
    from vehicles join units on units.serial = vehicles.unit_serial
    where vehicles.id = trips.vehicle_id
      and trips.vehicle_id = any(${vehicleIds}::uuid[])
      and trips.end_at is null
      and (trips.epoch < units.epoch or trips.start_seq < (
        select max(start_seq) from trips as other
        where other.vehicle_id = trips.vehicle_id and other.epoch = trips.epoch
      ))
    returning trips.vehicle_id, vehicles.owner_id
  `.execute(db);
  return changesOf('trips', rows);
}
