import {STATE_FLAGS, type Snapshot, type StateFlags} from '../model/state';
import {i32, mapped, scaled, struct, u16, u32} from './layout';

const HAS_POSITION = 1 << 15;
const NOWHERE = {lat: 0, lon: 0, speedKmh: 0, heading: 0, ageS: 0};

const u64 = mapped(
  struct({high: u32, low: u32}),
  (value: number) => ({
    high: Math.floor(value / 2 ** 32),
    low: value % 2 ** 32,
  }),
  ({high, low}) => high * 2 ** 32 + low,
);

const packFlags = (flags: StateFlags) =>
  STATE_FLAGS.reduce(
    (bits, name, bit) => (flags[name] ? bits | (1 << bit) : bits),
    0,
  );

const unpackFlags = (bits: number) =>
  Object.fromEntries(
    STATE_FLAGS.map((name, bit) => [name, (bits & (1 << bit)) !== 0]),
  ) as StateFlags;

/** A snapshot as it crosses Bluetooth. */
export const snapshotField = mapped(
  struct({
    epoch: u32,
    seq: u64,
    configVersion: u32,
    flags: u16,
    batteryV: scaled(u16, 100),
    remoteStartLeftS: u16,
    cooldownLeftMs: u16,
    position: struct({
      lat: scaled(i32, 1e7),
      lon: scaled(i32, 1e7),
      speedKmh: scaled(u16, 10),
      heading: u16,
      ageS: u32,
    }),
  }),
  (snapshot: Snapshot) => ({
    ...snapshot,
    flags: packFlags(snapshot) | (snapshot.position ? HAS_POSITION : 0),
    position: snapshot.position ?? NOWHERE,
  }),
  ({flags, position, ...rest}): Snapshot => ({
    ...rest,
    ...unpackFlags(flags),
    position: flags & HAS_POSITION ? position : null,
  }),
);
