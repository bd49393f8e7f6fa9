import {inServiceMode, type Vehicle} from '@fobless/protocol';
import type {State} from '../slices';
import {selectCar} from './selectors';

export type KeyReadiness =
  | 'ready'
  | 'checking'
  | 'missing'
  | 'not_recognised'
  | 'permission'
  | 'bluetooth_off'
  | 'passive_off'
  | 'service_mode'
  | 'background';

/** Whether walking up will open the car, and if not, the first thing to put right. */
export function selectKeyReadiness(
  state: State,
  vehicle: Vehicle,
  now: number,
): KeyReadiness {
  const {key} = selectCar(state, vehicle.id);
  const {permissions, bluetoothOn} = state.phone;
  if (key === 'missing' || key === 'not_recognised') {
    return key;
  }
  if (permissions.bluetooth !== 'granted') {
    return 'permission';
  }
  if (bluetoothOn === false) {
    return 'bluetooth_off';
  }
  if (!vehicle.proximityEnabled) {
    return 'passive_off';
  }
  if (inServiceMode(vehicle, now)) {
    return 'service_mode';
  }
  if (permissions.background !== 'granted') {
    return 'background';
  }
  return key === 'held' && bluetoothOn ? 'ready' : 'checking';
}
