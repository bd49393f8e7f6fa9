import {STATE_FLAGS, type VehicleState} from '@fobless/protocol';

/** Picks what the drawing shows, so that a new position does not draw it again. */
export const flagsOf = (state: VehicleState | null) =>
  state && Object.fromEntries(STATE_FLAGS.map(flag => [flag, state[flag]]));
