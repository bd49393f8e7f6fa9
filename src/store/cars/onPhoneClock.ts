import type {CloudStatus, VehicleState} from '@fobless/protocol';

/** A smaller difference is the time in transit, and would only make a fix's time jitter. */
const SAME_CLOCK_MS = 2000;

/** The server's state with its times moved, so that ages come out right on a phone whose clock is off. */
export function onPhoneClock(
  {state, serverTime}: CloudStatus,
  now: number,
): VehicleState | null {
  const lead = now - serverTime;
  if (!state || Math.abs(lead) < SAME_CLOCK_MS) {
    return state;
  }
  const {updatedAt, remoteStartEndsAt, position} = state;
  return {
    ...state,
    updatedAt: updatedAt + lead,
    remoteStartEndsAt: remoteStartEndsAt && remoteStartEndsAt + lead,
    position: position && {...position, fixAt: position.fixAt + lead},
  };
}
