import type {Vehicle, VehicleState} from '@fobless/protocol';

/** A smaller difference is the time in transit, and would only make a fix's time jitter. */
const SAME_CLOCK_MS = 2000;

/** How far the phone's clock is ahead. The server's times are moved by this, so that ages and deadlines come out right. */
export function clockLead(serverTime: number, now: number): number {
  const leadMs = now - serverTime;
  return Math.abs(leadMs) < SAME_CLOCK_MS ? 0 : leadMs;
}

export function stateOnPhoneClock(
  state: VehicleState,
  leadMs: number,
): VehicleState {
  const {updatedAt, remoteStartEndsAt, position} = state;
  return {
    ...state,
    updatedAt: updatedAt + leadMs,
    remoteStartEndsAt: remoteStartEndsAt && remoteStartEndsAt + leadMs,
    position: position && {...position, fixAt: position.fixAt + leadMs},
  };
}

export const vehicleOnPhoneClock = (
  vehicle: Vehicle,
  leadMs: number,
): Vehicle => ({
  ...vehicle,
  serviceUntil: vehicle.serviceUntil && vehicle.serviceUntil + leadMs,
});
