import {sql} from 'kysely';
import {Routine} from '../batching/Routine';
import {changesOf} from '../bus/messages';
import {publish} from '../bus/publish';
import type {Context} from '../context';
import {NOW, type Db} from '../database/database';
import {placeAt} from '../trips/points';
import {createGeocoder} from './geocoder';

const EVERY_MS = 250;
const TRIPS_AT_ONCE = 10;
/** A trip whose process died in mid-lookup falls due again after this long. */
const LEASE_MS = 30_000;

const leaseDueTrips = (db: Db, until: Date) =>
  db
    .with('due', query =>
      query
        .selectFrom('trips')
        .select('id')
        .where('lookupAt', '<=', NOW)
        .orderBy('lookupAt')
        .limit(TRIPS_AT_ONCE)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable('trips')
    .from(['due', 'vehicles'])
    .set({lookupAt: until})
    .whereRef('trips.id', '=', 'due.id')
    .whereRef('vehicles.id', '=', 'trips.vehicleId')
    .returning(['trips.id', 'vehicleId', 'ownerId', 'startAddress', 'endAt'])
    .returning([placeAt('first').as('first'), placeAt('last').as('last')])
    .execute();

/** Gives trips their addresses in the background, so that nothing waits for a geocoder. */
export function startAddressLookups(context: Context): Routine {
  const {db, log} = context;
  const geocode = createGeocoder(context);

  return new Routine(log, 'addresses not looked up', EVERY_MS, async () => {
    const lease = new Date(Date.now() + LEASE_MS);
    const trips = await leaseDueTrips(db, lease);
    if (trips.length === 0) {
      return;
    }
    const found = await Promise.all(
      trips.map(async ({id, first, last, startAddress, endAt}) => ({
        id,
        first: startAddress ?? (first && (await geocode(first))),
        last: endAt && last && (await geocode(last)),
      })),
    );
    // A trip that has fallen due again meanwhile, by ending for one, stays due.
    await sql`
      update trips set
        start_address = coalesce(found.first, start_address),
        end_address = coalesce(found.last, end_address),
        lookup_at = nullif(lookup_at, ${lease})
      from json_to_recordset(${JSON.stringify(found)}) as found (id integer, first text, last text)
      where trips.id = found.id
    `.execute(db);
    await publish(
      db,
      changesOf(
        'trips',
        trips.filter(trip => trip.first),
      ),
    );
  });
}
