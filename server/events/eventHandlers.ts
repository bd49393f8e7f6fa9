import {ApiError, reportTime} from '@fobless/protocol';
import * as z from 'zod';
import {changesOf} from '../bus/messages';
import {publish} from '../bus/publish';
import type {Context} from '../context';
import type {Db} from '../database/database';
import type {Handlers} from '../http/handlers';
import {
  countUnread,
  findEvent,
  listEvents,
  listNewAlerts,
} from './eventQueries';
import {storeEvents} from './storeEvents';

const markingRead = (db: Db, vehicleId: string) =>
  db.updateTable('events').set({read: true}).where('vehicleId', '=', vehicleId);
type Marking = ReturnType<typeof markingRead>;

/** Says whether any event matched, and if so tells the owner's phones. */
const markAsRead = (
  db: Db,
  {id: vehicleId, ownerId}: {id: string; ownerId: string},
  narrow: (marking: Marking) => Marking,
) =>
  db.transaction().execute(async trx => {
    const result = await narrow(markingRead(trx, vehicleId)).executeTakeFirst();
    const matched = result.numUpdatedRows > 0;
    if (matched) {
      await publish(trx, changesOf('events', [{ownerId, vehicleId}]));
    }
    return matched;
  });

export const eventHandlers = ({db}: Context) =>
  ({
    listEvents: input => listEvents(db, input),
    countUnread: ({vehicleId}) => countUnread(db, vehicleId),
    listNewAlerts: (input, {session}) =>
      listNewAlerts(db, session.accountId, input),

    async markRead({eventId}, {vehicle}) {
      const found =
        z.regexes.guid.test(eventId) &&
        (await markAsRead(db, vehicle, all => all.where('id', '=', eventId)));
      if (!found) {
        throw new ApiError('not_found');
      }
      return {};
    },

    async markAllRead({throughSeq}, {vehicle}) {
      await markAsRead(db, vehicle, all =>
        all.where('read', '=', false).where('seq', '<=', throughSeq),
      );
      return {};
    },

    async logSos({id, at: claimed, lat, lon}, {vehicle}) {
      const source = `sos/${id}`;
      const at = reportTime(claimed, vehicle.createdAt.getTime(), Date.now());
      await db.transaction().execute(async trx => {
        const changes = await storeEvents(trx, [
          {vehicle, source, type: 'sos', at, lat, lon, value: null},
        ]);
        await publish(trx, changes);
      });
      const event = await findEvent(db, vehicle.id, source);
      if (!event) {
        throw new ApiError('not_found');
      }
      return event;
    },
  }) satisfies Partial<Handlers>;
