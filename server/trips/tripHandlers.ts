import {ApiError, counterSchema, type Trip} from '@fobless/protocol';
import {sql, type InferResult} from 'kysely';
import type {Context} from '../context';
import type {Db} from '../database/database';
import {olderThan, toPage} from '../database/paging';
import type {Handlers} from '../http/handlers';
import {listPoints} from './points';

const distanceSoFar = sql<number>`
  case when end_at is not null then distance_m else greatest(distance_m, (
    select distance_m from trip_points where trip_id = trips.id order by seq desc limit 1
  )) end`;

const tripsOf = (db: Db, vehicleId: string) =>
  db
    .selectFrom('trips')
    .select(['id', 'vehicleId', 'startAt', 'endAt', 'maxSpeedKmh'])
    .select(['startAddress', 'endAddress', distanceSoFar.as('distanceM')])
    .where('vehicleId', '=', vehicleId);
type TripRow = InferResult<ReturnType<typeof tripsOf>>[number];

const toTrip = ({id, startAt, endAt, distanceM, ...rest}: TripRow): Trip => ({
  ...rest,
  id: String(id),
  startAt: startAt.getTime(),
  endAt: endAt && endAt.getTime(),
  distanceKm: distanceM / 1000,
});

async function findTrip(db: Db, vehicleId: string, tripId: string) {
  const id = counterSchema.safeParse(Number(tripId)).data;
  const row =
    id !== undefined &&
    String(id) === tripId &&
    (await tripsOf(db, vehicleId).where('id', '=', id).executeTakeFirst());
  if (!row) {
    throw new ApiError('not_found');
  }
  return row;
}

export const tripHandlers = ({db}: Context) =>
  ({
    async listTrips({vehicleId, cursor, limit}) {
      const rows = await tripsOf(db, vehicleId)
        .where(olderThan(cursor, ['startAt', 'id']))
        .orderBy('startAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
      return toPage(rows, limit, toTrip, row => [
        row.startAt.getTime(),
        row.id,
      ]);
    },

    readTrip: async ({vehicleId, tripId}) =>
      toTrip(await findTrip(db, vehicleId, tripId)),

    async listTripPoints({vehicleId, tripId, ...paging}) {
      const trip = await findTrip(db, vehicleId, tripId);
      return listPoints(db, trip.id, paging);
    },
  }) satisfies Partial<Handlers>;
