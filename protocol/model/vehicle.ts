import * as z from 'zod';
import {alertSwitchesSchema} from './event';
import {counterSchema, e164Schema, lineSchema, timeSchema} from './fields';

export const NICKNAME_MAX = 30;
export const PLATE_MAX = 15;
export const SPEED_LIMIT_KMH = {min: 20, max: 250} as const;
export const UNLOCK_RSSI = {min: -100, max: -35} as const;
export const LOCK_RSSI = {min: -124, max: -45} as const;
/** The lock threshold lies at least this far below the unlock threshold. */
export const MIN_THRESHOLD_GAP_DB = 10;
export const MAX_KEYS_PER_VEHICLE = 8;
export const MAX_VEHICLES_PER_ACCOUNT = 50;
export const MAX_SERVICE_MINUTES = 14 * 24 * 60;

const bounded = (
  label: string,
  {min, max}: {min: number; max: number},
  unit: string,
) => {
  const message = `${label} is a whole number from ${min} to ${max} ${unit}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const vehicleSettingsSchema = z.object({
  nickname: lineSchema('A nickname', 1, NICKNAME_MAX),
  plate: lineSchema('A plate', 1, PLATE_MAX).nullable(),
  sosPhone: e164Schema.nullable(),
  smsWarnPhone: e164Schema.nullable(),
  speedLimitKmh: bounded('The speed limit', SPEED_LIMIT_KMH, 'km/h'),
  proximityEnabled: z.boolean(),
  unlockRssi: bounded('The unlock threshold', UNLOCK_RSSI, 'dBm'),
  lockRssi: bounded('The lock threshold', LOCK_RSSI, 'dBm'),
  alerts: alertSwitchesSchema,
});
export type VehicleSettings = z.infer<typeof vehicleSettingsSchema>;

export type Thresholds = Pick<VehicleSettings, 'unlockRssi' | 'lockRssi'>;

export const hasThresholdGap = ({unlockRssi, lockRssi}: Thresholds): boolean =>
  unlockRssi - lockRssi >= MIN_THRESHOLD_GAP_DB;

/** A newly paired vehicle's settings. Passive entry waits for the owner's choice in setup. */
export const DEFAULT_SETTINGS: VehicleSettings = {
  nickname: 'My car',
  plate: null,
  sosPhone: null,
  smsWarnPhone: null,
  speedLimitKmh: 110,
  proximityEnabled: false,
  unlockRssi: -65,
  lockRssi: -85,
  alerts: {
    tow: true,
    alarm: true,
    sos: true,
    speeding: true,
    ignition: true,
    immobilized: true,
  },
};

export const vehicleSchema = vehicleSettingsSchema.extend({
  /** Also the ownership id: a unit that is paired anew becomes a new vehicle. */
  id: z.uuid(),
  ownerId: z.uuid(),
  unitSerial: z.string(),
  /** False from pairing until settings are first saved. */
  setupDone: z.boolean(),
  /** Service mode lasts until then. It may lie in the past. */
  serviceUntil: timeSchema.nullable(),
  /** The car is up to date once its state reports this version. */
  configVersion: counterSchema,
  /** That configuration, for a phone to carry to the unit over Bluetooth. */
  sealedConfig: z.base64(),
  createdAt: timeSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const inServiceMode = (
  {serviceUntil}: Pick<Vehicle, 'serviceUntil'>,
  now: number,
): boolean => serviceUntil !== null && now < serviceUntil;
