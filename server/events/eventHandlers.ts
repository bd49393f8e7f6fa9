import {ApiError, reportTime} from '@fobless/protocol';
import * as z from 'zod';
import {countTry, type Limit} from '../accounts/limits';
import {publish} from '../bus/publish';
import type {Context} from '../context';
import type {VehicleRow} from '../database/accountTables';
import type {Db} from '../database/database';
import {inTransaction} from '../database/transaction';
import type {Handlers} from '../http/handlers';
import {announce} from '../vehicles/announce';
import {
  countUnread,
  findEvent,
  listEvents,
  listNewAlerts,
} from './eventQueries';
import {storeEvents} from './storeEvents';

/** Each SOS is mailed as urgent, in a queue that all owners share. A refused phone tries again. */
const sosFrom = (accountId: string): Limit => ({
  key: ['sos', accountId],
  max: 60,
  windowS: 3600,
});

const markingRead = (db: Db, vehicleId: string) =>
  db.updateTable('events').set({read: true}).where('vehicleId', '=', vehicleId);
type Marking = ReturnType<typeof markingRead>;

/** Says whether any event matched, and if so tells the owner's phones. */
const markAsRead = (
  context: Context,
  vehicle: VehicleRow,
  narrow: (marking: Marking) => Marking,
) =>
  inTransaction(context, async ({db}) => {
    const result = await narrow(markingRead(db, vehicle.id)).executeTakeFirst();
    const matched = result.numUpdatedRows > 0;
    if (matched) {
      await announce(db, vehicle, ['events']);
    }
    return matched;
  });

export const eventHandlers = (context: Context) =>
  ({
    listEvents: input => listEvents(context.db, input),
    countUnread: ({vehicleId}) => countUnread(context.db, vehicleId),
    listNewAlerts: (input, {session}) =>
      listNewAlerts(context.db, session.accountId, input),

    async markRead({eventId}, {vehicle}) {
      const found =
        z.regexes.guid.test(eventId) &&
        (await markAsRead(context, vehicle, all =>
          all.where('id', '=', eventId),
        ));
      if (!found) {
        throw new ApiError('not_found');
      }
      return {};
    },

    async markAllRead({throughSeq}, {vehicle}) {
      await markAsRead(context, vehicle, all =>
        all.where('read', '=', false).where('seq', '<=', throughSeq),
      );
      return {};
    },

    async logSos({id, at: claimed, lat, lon}, {vehicle}) {
      await countTry(context, sosFrom(vehicle.ownerId));
      const source = `sos/${id}`;
      const at = reportTime(claimed, vehicle.createdAt.getTime(), Date.now());
      await inTransaction(context, async ({db}) => {
        const changes = await storeEvents(db, [
          {vehicle, source, type: 'sos', at, lat, lon, value: null},
        ]);
        await publish(db, changes);
      });
      const event = await findEvent(context.db, vehicle.id, source);
      if (!event) {
        throw new ApiError('not_found');
      }
      return event;
    },
  }) satisfies Partial<Handlers>;
