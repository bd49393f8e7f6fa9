import * as z from 'zod';
import {
  counterSchema,
  latSchema,
  lonSchema,
  speedSchema,
  timeSchema,
} from './fields';

const flagsSchema = z.object({
  locked: z.boolean(),
  armed: z.boolean(),
  ignitionOn: z.boolean(),
  engineRunning: z.boolean(),
  immobilized: z.boolean(),
  /** Accepted, and waiting for the car to slow down. */
  immobilizePending: z.boolean(),
  trunkOpen: z.boolean(),
  doorOpen: z.boolean(),
  alarmSounding: z.boolean(),
  /** Some phone is at the car, so the unit will not lock it yet. */
  phonePresent: z.boolean(),
});
export type StateFlags = z.infer<typeof flagsSchema>;

/** In the order of their bits in a Bluetooth frame, lowest first. */
export const STATE_FLAGS = flagsSchema.keyof().options;

const commonSchema = flagsSchema.extend({
  epoch: counterSchema,
  /** Rises with every snapshot of an epoch, across restarts too. */
  seq: z.int().min(0),
  configVersion: counterSchema,
  batteryV: z.number().min(0).max(60),
});

const placeSchema = z.object({
  lat: latSchema,
  lon: lonSchema,
  speedKmh: speedSchema,
  heading: z.number().min(0).max(360),
});

/** The car as the unit reports it. Times are spans, so that no clock has to be right. */
export const snapshotSchema = commonSchema.extend({
  remoteStartLeftS: z.int().min(0).max(65_535),
  cooldownLeftMs: z.int().min(0).max(65_535),
  position: placeSchema.extend({ageS: counterSchema}).nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const channelSchema = z.enum(['ble', 'cloud']);
export type Channel = z.infer<typeof channelSchema>;

/** A snapshot, dated by whoever received it from the unit. */
export const vehicleStateSchema = commonSchema.extend({
  vehicleId: z.uuid(),
  remoteStartEndsAt: timeSchema.nullable(),
  /** `fixAt` is the last good GPS fix; `updatedAt` is the last contact. */
  position: placeSchema.extend({fixAt: timeSchema}).nullable(),
  updatedAt: timeSchema,
  source: channelSchema,
});
export type VehicleState = z.infer<typeof vehicleStateSchema>;

/** What the server knows of a car. `state` is null until the unit first reports. */
export const cloudStatusSchema = z.object({
  vehicleId: z.uuid(),
  online: z.boolean(),
  state: vehicleStateSchema.nullable(),
  /** The server's clock when it sent this, by which a phone corrects for its own. */
  serverTime: timeSchema,
});
export type CloudStatus = z.infer<typeof cloudStatusSchema>;

/** A position older than this is shown as "last known". */
export const STALE_AFTER_MS = 60_000;

export function dateSnapshot(
  snapshot: Snapshot,
  vehicleId: string,
  source: Channel,
  receivedAt: number,
): VehicleState {
  const {position, remoteStartLeftS} = snapshot;
  // Spelled out: a rest and a spread take five times as long as parsing the message.
  return {
    epoch: snapshot.epoch,
    seq: snapshot.seq,
    configVersion: snapshot.configVersion,
    batteryV: snapshot.batteryV,
    locked: snapshot.locked,
    armed: snapshot.armed,
    ignitionOn: snapshot.ignitionOn,
    engineRunning: snapshot.engineRunning,
    immobilized: snapshot.immobilized,
    immobilizePending: snapshot.immobilizePending,
    trunkOpen: snapshot.trunkOpen,
    doorOpen: snapshot.doorOpen,
    alarmSounding: snapshot.alarmSounding,
    phonePresent: snapshot.phonePresent,
    vehicleId,
    source,
    updatedAt: receivedAt,
    remoteStartEndsAt:
      remoteStartLeftS > 0 ? receivedAt + remoteStartLeftS * 1000 : null,
    position: position && {
      lat: position.lat,
      lon: position.lon,
      speedKmh: position.speedKmh,
      heading: position.heading,
      fixAt: Math.max(0, receivedAt - position.ageS * 1000),
    },
  };
}

type Numbered = Pick<Snapshot, 'epoch' | 'seq'>;

/** States are ordered by the unit's numbers, never by arrival or by a clock. */
export const isNewerState = (
  next: Numbered,
  known: Numbered | null | undefined,
): boolean =>
  !known ||
  (next.epoch === known.epoch
    ? next.seq > known.seq
    : next.epoch > known.epoch);
