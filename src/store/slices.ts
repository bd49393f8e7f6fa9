import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {noticesSlice} from './alerts/noticesSlice';
import {carsSlice} from './cars/carsSlice';
import {lastStatesSlice} from './cars/lastStatesSlice';
import {connectionSlice} from './connection/connectionSlice';
import {installSlice} from './phone/installSlice';
import {phoneSlice} from './phone/phoneSlice';
import {sessionSlice} from './session/sessionSlice';
import {sosSlice} from './sos/sosSlice';
import {vehiclesSlice} from './vehicles/vehiclesSlice';

/** These outlive a sign-out. */
export const phoneReducers = {
  install: installSlice.reducer,
  phone: phoneSlice.reducer,
  connection: connectionSlice.reducer,
};

/** A sign-out empties these. */
export const accountReducers = {
  session: sessionSlice.reducer,
  vehicles: vehiclesSlice.reducer,
  cars: carsSlice.reducer,
  lastStates: lastStatesSlice.reducer,
  notices: noticesSlice.reducer,
  sos: sosSlice.reducer,
};

export type State = StateFromReducersMapObject<
  typeof phoneReducers & typeof accountReducers
>;
