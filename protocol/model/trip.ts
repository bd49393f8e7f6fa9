import * as z from 'zod';
import {
  latSchema,
  lonSchema,
  recordIdSchema,
  speedSchema,
  timeSchema,
} from './fields';

export const RETENTION_DAYS = 90;

export const tripSchema = z.object({
  id: recordIdSchema,
  vehicleId: z.uuid(),
  startAt: timeSchema,
  /** Null while the trip is in progress. */
  endAt: timeSchema.nullable(),
  distanceKm: z.number().min(0),
  maxSpeedKmh: speedSchema,
  /** Null until looked up, and for a trip without a point. */
  startAddress: z.string().nullable(),
  endAddress: z.string().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripPointSchema = z.object({
  t: timeSchema,
  lat: latSchema,
  lon: lonSchema,
  speedKmh: speedSchema,
  /** The speed limit that the unit held at the time. */
  limitKmh: z.int().min(0).max(400),
});
export type TripPoint = z.infer<typeof tripPointSchema>;

export const isOverLimit = (
  point: Pick<TripPoint, 'speedKmh' | 'limitKmh'>,
): boolean => point.speedKmh > point.limitKmh;
