import * as z from 'zod';
import {latSchema, lonSchema, recordIdSchema, timeSchema} from './fields';

export const eventTypeSchema = z.enum([
  'tow',
  'ignition_on',
  'ignition_off',
  'speeding',
  'sos',
  'alarm',
  'immobilized',
  'unlock_auto',
  'lock_auto',
]);
export type EventType = z.infer<typeof eventTypeSchema>;

/** The `value` of an alarm event is its cause's place in this list. */
export const ALARM_CAUSES = ['door', 'trunk', 'ignition'] as const;
export type AlarmCause = (typeof ALARM_CAUSES)[number];

export const eventFactsSchema = z.object({
  type: eventTypeSchema,
  at: timeSchema,
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  /** Speeding: km/h. Tow: metres moved, or null for a tilt. Alarm: its cause. */
  value: z.number().min(0).max(1e8).nullable(),
});

export const eventSchema = eventFactsSchema.extend({
  id: recordIdSchema,
  vehicleId: z.uuid(),
  /** Rises within an account in the order of commit: the cursor for catching up. */
  seq: z.int().min(1),
  read: z.boolean(),
});
export type VehicleEvent = z.infer<typeof eventSchema>;

export const alertSwitchesSchema = z.object({
  tow: z.boolean(),
  alarm: z.boolean(),
  sos: z.boolean(),
  speeding: z.boolean(),
  ignition: z.boolean(),
  immobilized: z.boolean(),
});
export type AlertSwitches = z.infer<typeof alertSwitchesSchema>;

const SWITCH_OF: Record<EventType, keyof AlertSwitches | null> = {
  tow: 'tow',
  alarm: 'alarm',
  sos: 'sos',
  speeding: 'speeding',
  ignition_on: 'ignition',
  ignition_off: 'ignition',
  immobilized: 'immobilized',
  unlock_auto: null,
  lock_auto: null,
};

/** Automatic locks and unlocks: logged, never announced. */
export const isRoutine = (type: EventType): boolean => SWITCH_OF[type] === null;

/** These also go by e-mail, because a suspended phone hears no socket. */
export const isUrgent = (type: EventType): boolean =>
  ['tow', 'alarm', 'sos'].includes(type);

/** An event that raises no alert is still logged, as already read. */
export function raisesAlert(type: EventType, switches: AlertSwitches): boolean {
  const name = SWITCH_OF[type];
  return name !== null && switches[name];
}
