import * as z from 'zod';
import {bytesToText, concatBytes, textToBytes} from '../bytes';
import {distanceUnitSchema, languageSchema} from '../model/account';
import {counterSchema, shortIdSchema} from '../model/fields';
import {
  DEFAULT_SETTINGS,
  MAX_KEYS_PER_VEHICLE,
  vehicleSchema,
} from '../model/vehicle';
import type {FactoryCrypto} from '../primitives';
import {configKey, type UnitIdentity} from './keys';

const IV_BYTES = 12;

const unitConfigSchema = z.object({
  /** Rises over the unit's whole life, across owners. */
  version: counterSchema,
  /** The vehicle's id, or null for a unit that nobody owns. */
  ownershipId: z.uuid().nullable(),
  keyIds: z.array(shortIdSchema).max(MAX_KEYS_PER_VEHICLE),
  ...vehicleSchema.pick({
    nickname: true,
    speedLimitKmh: true,
    smsWarnPhone: true,
    serviceUntil: true,
  }).shape,
  language: languageSchema,
  distanceUnit: distanceUnitSchema,
});
export type UnitConfig = z.infer<typeof unitConfigSchema>;

/** Version 0 is what a unit holds from the factory. */
export const unownedConfig = (version: number): UnitConfig => ({
  version,
  ownershipId: null,
  keyIds: [],
  nickname: DEFAULT_SETTINGS.nickname,
  speedLimitKmh: DEFAULT_SETTINGS.speedLimitKmh,
  smsWarnPhone: null,
  serviceUntil: null,
  language: 'en',
  distanceUnit: 'km',
});

export function sealConfig(
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  config: UnitConfig,
): Uint8Array {
  const iv = crypto.randomBytes(IV_BYTES);
  const plain = textToBytes(JSON.stringify(unitConfigSchema.parse(config)));
  return concatBytes(iv, crypto.encrypt(configKey(crypto, unit), iv, plain));
}

/** Null unless it was sealed for this unit in this epoch. */
export function openConfig(
  crypto: FactoryCrypto,
  unit: UnitIdentity,
  sealed: Uint8Array,
): UnitConfig | null {
  try {
    const plain = crypto.decrypt(
      configKey(crypto, unit),
      sealed.subarray(0, IV_BYTES),
      sealed.subarray(IV_BYTES),
    );
    return unitConfigSchema.parse(JSON.parse(bytesToText(plain)));
  } catch {
    return null;
  }
}
