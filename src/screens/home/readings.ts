import type {VehicleState} from '@fobless/protocol';
import type {Tone} from '../../theme';

/** A key of `home.readings`. Those with a tone stand out. */
export const READING_TONES = {
  unknown: undefined,
  locked: 'good',
  unlocked: 'caution',
  open: 'caution',
  closed: undefined,
  armed: 'good',
  sounding: 'danger',
  disarmed: undefined,
  on: 'accent',
  off: undefined,
  running: 'accent',
  immobilized: 'danger',
  pending: 'caution',
  immobilizePending: 'caution',
  ignitionOn: undefined,
} satisfies Record<string, Tone | undefined>;

export type Reading = keyof typeof READING_TONES;

/** Each part of the car in a word. */
export function readingsOf(state: VehicleState | null) {
  /** The first of these whose flag is set. */
  const read = (rest: Reading, ...cases: [keyof VehicleState, Reading][]) =>
    state ? (cases.find(([flag]) => state[flag])?.[1] ?? rest) : 'unknown';

  return {
    doors: read('unlocked', ['doorOpen', 'open'], ['locked', 'locked']),
    trunk: read('closed', ['trunkOpen', 'open']),
    alarm: read('disarmed', ['alarmSounding', 'sounding'], ['armed', 'armed']),
    ignition: read('off', ['ignitionOn', 'on']),
    engine: read('off', ['engineRunning', 'running']),
    immobilizer: read(
      'off',
      ['immobilized', 'immobilized'],
      ['immobilizePending', 'pending'],
    ),
  };
}
