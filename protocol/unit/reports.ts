import * as z from 'zod';
import {eventFactsSchema, eventTypeSchema} from '../model/event';
import {
  counterSchema,
  shortIdSchema,
  speedSchema,
  timeSchema,
} from '../model/fields';
import {tripPointSchema} from '../model/trip';

const numbered = z.object({
  /** Rises by one with each report of an epoch, from 1. */
  seq: counterSchema,
  at: timeSchema,
});

/**
 * `trip` is the `seq` of the trip's start report. The totals so far come from
 * every fix, so they are truer than a sum over the points.
 */
const ofTrip = numbered.extend({
  trip: counterSchema,
  distanceM: counterSchema,
  maxSpeedKmh: speedSchema,
});

/** What a unit keeps in its outbox until the server has stored it. */
export const reportSchema = z.discriminatedUnion('kind', [
  numbered.extend({
    kind: z.literal('event'),
    ...eventFactsSchema.shape,
    type: eventTypeSchema.exclude(['sos']),
  }),
  numbered.extend({kind: z.literal('key_used'), keyId: shortIdSchema}),
  numbered.extend({kind: z.literal('trip_start')}),
  ofTrip.extend({
    kind: z.literal('point'),
    ...tripPointSchema.omit({t: true}).shape,
  }),
  ofTrip.extend({kind: z.literal('trip_end')}),
]);
export type Report = z.infer<typeof reportSchema>;
export type ReportOf<Kind extends Report['kind']> = Extract<
  Report,
  {kind: Kind}
>;
