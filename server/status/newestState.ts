import {isNewerState, type VehicleState} from '@fobless/protocol';

export const newestState = (
  known: VehicleState | null | undefined,
  next: VehicleState | null | undefined,
): VehicleState | null =>
  next && isNewerState(next, known) ? next : (known ?? null);
