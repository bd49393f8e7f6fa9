import * as z from 'zod';
import {eventFactsSchema, eventSchema} from '../model/event';
import {recordIdSchema, shortIdSchema} from '../model/fields';
import {tripPointSchema, tripSchema} from '../model/trip';
import {nothing, ofVehicle, pageOf, paging, type Endpoint} from './endpoint';

const ofTrip = ofVehicle.extend({tripId: recordIdSchema});
const listPaging = paging(50, 200);

/** `routine` is automatic locks and unlocks; `alerts` is everything else. */
const eventFilterSchema = z.enum(['alerts', 'routine', 'all']);
export type EventFilter = z.infer<typeof eventFilterSchema>;

export const historyEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/events',
    summary: 'List events, latest first.',
    input: ofVehicle.extend({
      filter: eventFilterSchema.default('alerts'),
      ...listPaging,
    }),
    output: pageOf(eventSchema),
  },
  countUnread: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/unread',
    summary:
      'Count unread events, up to 100, and give the highest `seq` among them (0 for none).',
    input: ofVehicle,
    output: z.object({count: z.int().min(0), latestSeq: z.int().min(0)}),
  },
  markRead: {
    method: 'PUT',
    path: '/v1/vehicles/:vehicleId/events/:eventId/read',
    summary: 'Mark one event as read.',
    input: ofVehicle.extend({eventId: recordIdSchema}),
    output: nothing,
  },
  markAllRead: {
    method: 'PUT',
    path: '/v1/vehicles/:vehicleId/read',
    summary:
      'Mark events as read up to a `seq`, so that one which has just arrived stays unread.',
    input: ofVehicle.extend({throughSeq: z.int().min(0)}),
    output: nothing,
  },
  listNewAlerts: {
    method: 'GET',
    path: '/v1/alerts',
    summary:
      "List the account's unread events after a `seq`, in the order of `seq`.",
    input: z.object({
      after: z.coerce.number<number>().int().min(0),
      limit: listPaging.limit,
    }),
    output: z.object({items: z.array(eventSchema), more: z.boolean()}),
  },
  logSos: {
    method: 'POST',
    path: '/v1/vehicles/:vehicleId/sos',
    summary: 'Log an SOS event. A repeated id is logged once.',
    input: ofVehicle.extend({
      id: shortIdSchema,
      ...eventFactsSchema.pick({at: true, lat: true, lon: true}).shape,
    }),
    output: eventSchema,
  },
  listTrips: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/trips',
    summary: 'List trips, latest first.',
    input: ofVehicle.extend(listPaging),
    output: pageOf(tripSchema),
  },
  readTrip: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/trips/:tripId',
    summary: 'Read one trip.',
    input: ofTrip,
    output: tripSchema,
  },
  listTripPoints: {
    method: 'GET',
    path: '/v1/vehicles/:vehicleId/trips/:tripId/points',
    summary: "List a trip's points in the order driven.",
    input: ofTrip.extend(paging(10_000, 10_000)),
    output: pageOf(tripPointSchema),
  },
} as const satisfies Record<string, Endpoint>;
