import {randomBytes} from 'node:crypto';
import {
  COMMAND_TIMEOUT_MS,
  fromBase64,
  linkAnswer,
  toBase64,
  type CommandType,
  type ReportOf,
  type Snapshot,
  type UnitIdentity,
} from '@fobless/protocol';
import {nodeCrypto} from '../../../server/crypto/nodeCrypto';

export const hello = (
  unit: UnitIdentity,
  challenge: string,
  configVersion = 0,
) => ({
  type: 'hello',
  serial: unit.serial,
  epoch: unit.epoch,
  answer: toBase64(linkAnswer(nodeCrypto, unit, fromBase64(challenge))),
  configVersion,
  uptimeMs: Math.floor(performance.now()),
});

/** A parked and locked car, with the configuration of a first pairing. */
export const snapshot = (
  seq: number,
  changes: Partial<Snapshot> = {},
): Snapshot => ({
  epoch: 1,
  seq,
  configVersion: 1,
  locked: true,
  armed: false,
  ignitionOn: false,
  engineRunning: false,
  immobilized: false,
  immobilizePending: false,
  trunkOpen: false,
  doorOpen: false,
  alarmSounding: false,
  phonePresent: false,
  batteryV: 12.6,
  remoteStartLeftS: 0,
  cooldownLeftMs: 0,
  position: {lat: 48, lon: 11, speedKmh: 0, heading: 0, ageS: 0},
  ...changes,
});

export const tripStart = (seq: number, at = Date.now()) =>
  ({kind: 'trip_start', seq, at}) as const;

/** The trip's first point lies at (48, 11), and each later one 111 m further north. */
export function point(
  seq: number,
  changes: Partial<ReportOf<'point'>> = {},
): ReportOf<'point'> {
  const step = seq - (changes.trip ?? 1) - 1;
  return {
    kind: 'point',
    seq,
    at: Date.now(),
    trip: 1,
    lat: (48_000 + (step % 10_000)) / 1000,
    lon: 11,
    speedKmh: 80,
    limitKmh: 110,
    distanceM: Math.round(step * 111.2),
    maxSpeedKmh: 80,
    ...changes,
  };
}

export const tripEnd = (
  seq: number,
  changes: Partial<ReportOf<'trip_end'>> = {},
): ReportOf<'trip_end'> => ({
  kind: 'trip_end',
  seq,
  at: Date.now(),
  trip: 1,
  distanceM: 111,
  maxSpeedKmh: 80,
  ...changes,
});

export const event = (
  seq: number,
  type: ReportOf<'event'>['type'],
  changes: Partial<ReportOf<'event'>> = {},
): ReportOf<'event'> => ({
  kind: 'event',
  seq,
  type,
  at: Date.now(),
  lat: 48,
  lon: 11,
  value: null,
  ...changes,
});

export const command = (
  vehicleId: string,
  type: CommandType,
  withinMs = COMMAND_TIMEOUT_MS,
) => ({
  vehicleId,
  type,
  id: randomBytes(8).toString('hex'),
  expiresAt: Date.now() + withinMs,
});
