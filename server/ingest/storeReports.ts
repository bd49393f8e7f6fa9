import {publish} from '../bus/publish';
import type {Db} from '../database/database';
import {storeEvents} from '../events/storeEvents';
import {storePoints} from '../trips/points';
import {storeTrips} from '../trips/storeTrips';
import type {Delivery} from './delivery';
import {SortedReports} from './SortedReports';
import {storeKeyUses} from './storeKeyUses';

/** Commits a batch, all or nothing. Storing a report again changes nothing. */
export async function storeReports(db: Db, batch: Delivery[]): Promise<void> {
  const {events, keyUses, trips, points, driving} = new SortedReports(batch);
  if (events.length + keyUses.length + trips.size === 0) {
    await storePoints(db, points);
    return;
  }
  await db.transaction().execute(async trx => {
    // Events go first: every transaction locks accounts before vehicles.
    const eventChanges = await storeEvents(trx, events);
    const tripChanges = await storeTrips(trx, trips);
    await storePoints(trx, points);
    await storeKeyUses(trx, keyUses);
    await publish(trx, [...eventChanges, ...tripChanges]);
  });
  driving.forEach(({id, vehicleId, startSeq, maxSpeedKmh}, sender) => {
    sender.trip = {id, vehicleId, startSeq, maxSpeedKmh};
  });
}
