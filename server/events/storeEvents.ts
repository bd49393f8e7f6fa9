import {
  isRoutine,
  isUrgent,
  raisesAlert,
  type VehicleEvent,
} from '@fobless/protocol';
import {sql} from 'kysely';
import {changesOf, type BusMessage} from '../bus/messages';
import type {Db} from '../database/database';
import {enqueue} from '../jobs/job';
import {alertMailJob} from '../mail/alertMail';

export interface NewEvent extends Pick<
  VehicleEvent,
  'type' | 'at' | 'lat' | 'lon' | 'value'
> {
  vehicle: {id: string};
  source: string;
}

/** The lock lasts until commit, which is what makes `seq` rise in the order of commit. */
const lockOwners = (trx: Db, events: NewEvent[]) =>
  trx
    .selectFrom('vehicles')
    .innerJoin('accounts', 'accounts.id', 'vehicles.ownerId')
    .select(['vehicles.id as vehicleId', 'ownerId', 'alerts', 'eventSeq'])
    .where('vehicles.id', 'in', [...new Set(events.map(e => e.vehicle.id))])
    .orderBy('accounts.id')
    .forNoKeyUpdate('accounts')
    .execute();

/** Stores the events that are new and queues their mail. Gives the changes to publish. */
export async function storeEvents(
  trx: Db,
  events: NewEvent[],
): Promise<BusMessage[]> {
  const owners = events.length > 0 ? await lockOwners(trx, events) : [];
  if (owners.length === 0) {
    return [];
  }
  const ownerOf = new Map(owners.map(owner => [owner.vehicleId, owner]));
  const latestSeqs = new Map<string, number>();
  const rows = events.flatMap(({vehicle, at, ...facts}) => {
    const owner = ownerOf.get(vehicle.id);
    if (!owner) {
      return [];
    }
    const seq = (latestSeqs.get(owner.ownerId) ?? owner.eventSeq) + 1;
    latestSeqs.set(owner.ownerId, seq);
    return {
      ...facts,
      seq,
      vehicleId: vehicle.id,
      at: new Date(at),
      routine: isRoutine(facts.type),
      read: !raisesAlert(facts.type, owner.alerts),
    };
  });

  const stored = await trx
    .insertInto('events')
    .values(rows)
    .onConflict(clash => clash.columns(['vehicleId', 'source']).doNothing())
    .returning(['vehicleId', 'type', 'at', 'lat', 'lon', 'value', 'read'])
    .execute();
  if (stored.length === 0) {
    return [];
  }
  await sql`
    update accounts set event_seq = latest.seq
    from unnest(${[...latestSeqs.keys()]}::uuid[], ${[...latestSeqs.values()]}::bigint[])
      as latest (id, seq)
    where accounts.id = latest.id
  `.execute(trx);

  for (const {read, at, ...facts} of stored) {
    if (isUrgent(facts.type) && !read) {
      const alert = alertMailJob.payload.parse({...facts, at: at.getTime()});
      await enqueue(trx, alertMailJob, alert);
    }
  }
  return changesOf(
    'events',
    stored.flatMap(({vehicleId}) => ownerOf.get(vehicleId) ?? []),
  );
}
