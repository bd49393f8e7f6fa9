import * as z from 'zod';
import {shortIdSchema, timeSchema} from './fields';
import {channelSchema} from './state';

export const COMMAND_TIMEOUT_MS = 10_000;
export const REMOTE_START_MS = 10 * 60_000;
export const IMMOBILIZE_BELOW_KMH = 5;

export const commandTypeSchema = z.enum([
  'lock',
  'unlock',
  'arm',
  'disarm',
  'trunk',
  'start',
  'stop',
  'immobilize',
  'release',
  'locate',
]);
export type CommandType = z.infer<typeof commandTypeSchema>;

/** A mailbox is not a car key: whatever lowers the car's guard takes a key, on either channel. */
export const needsKey = (type: CommandType): boolean =>
  ['unlock', 'disarm', 'start', 'release', 'trunk'].includes(type);

export const isBluetoothOnly = (type: CommandType): boolean => type === 'trunk';

/** Why a unit did not act. In the order of their codes in a Bluetooth frame, from 1. */
export const refusalSchema = z.enum([
  'immobilized',
  'service_mode',
  'door_open',
  'ignition_on',
  'engine_running',
  'moving',
  'cooldown',
  'bluetooth_only',
  'key_not_recognised',
  'expired',
  'held',
]);
export type Refusal = z.infer<typeof refusalSchema>;

/** Each of these means that the command did not happen. A timeout may have. */
export const commandErrorSchema = z.enum([
  ...refusalSchema.options,
  'car_offline',
  'key_required',
  'no_connection',
  'session_expired',
  'rate_limited',
  'rejected',
]);
export type CommandError = z.infer<typeof commandErrorSchema>;

export const commandSchema = z.object({
  id: shortIdSchema,
  vehicleId: z.uuid(),
  type: commandTypeSchema,
  channel: channelSchema,
  status: z.enum(['pending', 'acked', 'failed', 'timeout']),
  createdAt: timeSchema,
  ackAt: timeSchema.nullable(),
  error: commandErrorSchema.nullable(),
});
export type Command = z.infer<typeof commandSchema>;
