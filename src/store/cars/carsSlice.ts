import {
  isNewerState,
  type CloudStatus,
  type Command,
  type VehicleState,
} from '@fobless/protocol';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import type {KeyStatus, LinkStatus} from '../../key/types';
import {vehicleRemoved} from '../vehicles/vehiclesSlice';
import {clockLead, stateOnPhoneClock} from './onPhoneClock';

/** What this phone knows of a car right now, from both channels. */
export interface Car {
  /** Null until the car has reported. */
  state: VehicleState | null;
  /** Whether the unit is linked to the server. Null until the server has said. */
  online: boolean | null;
  link: LinkStatus;
  key: KeyStatus;
  pending: Command[];
  /** How often this phone has left the car unlocked, since the app started. */
  departures: number;
  /** How far the phone's clock was ahead of the server's at the last status. */
  clockLeadMs: number;
}

export const UNKNOWN_CAR: Car = {
  state: null,
  online: null,
  link: 'out_of_range',
  key: 'unread',
  pending: [],
  departures: 0,
  clockLeadMs: 0,
};

type Cars = Record<string, Car>;
type About<Facts> = PayloadAction<{vehicleId: string} & Facts>;

const carOf = (cars: Cars, vehicleId: string): Car =>
  (cars[vehicleId] ??= {...UNKNOWN_CAR});

function merge(cars: Cars, state: VehicleState) {
  const car = carOf(cars, state.vehicleId);
  if (isNewerState(state, car.state)) {
    car.state = state;
  }
}

const cacheRead = createAction<{lastStates?: VehicleState[]} | undefined>(
  REHYDRATE,
);

export const carsSlice = createSlice({
  name: 'cars',
  initialState: {} as Cars,
  reducers: {
    stateHeard(cars, {payload}: PayloadAction<VehicleState>) {
      merge(cars, payload);
    },
    statusHeard: {
      prepare: (status: CloudStatus, now: number) => ({
        payload: {...status, leadMs: clockLead(status.serverTime, now)},
      }),
      reducer(cars, {payload}: PayloadAction<CloudStatus & {leadMs: number}>) {
        const car = carOf(cars, payload.vehicleId);
        car.online = payload.online;
        car.clockLeadMs = payload.leadMs;
        if (payload.state) {
          merge(cars, stateOnPhoneClock(payload.state, payload.leadMs));
        }
      },
    },
    linkChanged(cars, {payload}: About<{link: LinkStatus}>) {
      carOf(cars, payload.vehicleId).link = payload.link;
    },
    keyChanged(cars, {payload}: About<{key: KeyStatus}>) {
      carOf(cars, payload.vehicleId).key = payload.key;
    },
    phoneLeft(cars, {payload: vehicleId}: PayloadAction<string>) {
      carOf(cars, vehicleId).departures += 1;
    },
    commandChanged(cars, {payload: command}: PayloadAction<Command>) {
      const car = carOf(cars, command.vehicleId);
      const others = car.pending.filter(({id}) => id !== command.id);
      car.pending =
        command.status === 'pending' ? [...others, command] : others;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cacheRead, (cars, {payload}) => {
        payload?.lastStates?.forEach(state => merge(cars, state));
      })
      .addCase(vehicleRemoved, (cars, {payload: vehicleId}) => {
        delete cars[vehicleId];
      }),
});

export const {
  stateHeard,
  statusHeard,
  linkChanged,
  keyChanged,
  phoneLeft,
  commandChanged,
} = carsSlice.actions;
