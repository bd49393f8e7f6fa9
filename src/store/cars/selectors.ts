import {
  isBluetoothOnly,
  needsKey,
  type Channel,
  type CommandType,
} from '@fobless/protocol';
import {channelFor} from '../../key/channelFor';
import {selectConnection} from '../connection/selectors';
import type {State} from '../slices';
import {UNKNOWN_CAR, type Car} from './carsSlice';

export const selectCar = (state: State, vehicleId: string): Car =>
  state.cars[vehicleId] ?? UNKNOWN_CAR;

/** "No connection" is the phone's trouble, and "car offline" the unit's. */
type CloudLink =
  'online' | 'car_offline' | 'no_connection' | 'connecting' | 'session_expired';

export function selectCloudLink(state: State, vehicleId: string): CloudLink {
  const connection = selectConnection(state);
  const {online} = selectCar(state, vehicleId);
  if (connection === 'offline') {
    return 'no_connection';
  }
  if (state.session.expired) {
    return 'session_expired';
  }
  if (connection === 'connecting' || online === null) {
    return 'connecting';
  }
  return online ? 'online' : 'car_offline';
}

export const selectChannel = (state: State, vehicleId: string): Channel =>
  channelFor(selectCar(state, vehicleId).link);

type Blocker =
  'bluetooth_only' | 'key_required' | 'no_connection' | 'session_expired';

/** Why this phone cannot even send a command. Whether the car will do it is the car's to say. */
export function selectBlocker(
  state: State,
  vehicleId: string,
  type: CommandType,
): Blocker | null {
  if (selectChannel(state, vehicleId) === 'ble') {
    return null;
  }
  if (needsKey(type) && selectCar(state, vehicleId).key === 'missing') {
    return 'key_required';
  }
  if (isBluetoothOnly(type)) {
    return 'bluetooth_only';
  }
  const cloud = selectCloudLink(state, vehicleId);
  return cloud === 'no_connection' || cloud === 'session_expired'
    ? cloud
    : null;
}

export const selectPending = (
  state: State,
  vehicleId: string,
  type: CommandType,
): boolean =>
  selectCar(state, vehicleId).pending.some(command => command.type === type);
