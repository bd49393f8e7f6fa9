import type {VehicleState} from '@fobless/protocol';

/** The one thing that an owner most needs to know of a car: a key of `home.summary`. */
export function summarize(state: VehicleState | null) {
  if (!state) {
    return 'unknown';
  }
  if (state.alarmSounding) {
    return 'alarm';
  }
  if (state.immobilizePending) {
    return 'immobilizePending';
  }
  if (state.doorOpen) {
    return 'doorOpen';
  }
  if (state.trunkOpen) {
    return 'trunkOpen';
  }
  if (state.immobilized) {
    return state.locked ? 'lockedImmobilized' : 'unlockedImmobilized';
  }
  if (state.ignitionOn) {
    return 'ignitionOn';
  }
  if (state.engineRunning) {
    return state.locked ? 'lockedRunning' : 'unlockedRunning';
  }
  if (state.locked) {
    return state.armed ? 'lockedArmed' : 'locked';
  }
  return state.armed ? 'unlockedArmed' : 'unlocked';
}
