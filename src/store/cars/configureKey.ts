import type {Stop} from '@fobless/protocol';
import {createSelector} from '@reduxjs/toolkit';
import type {KeySettings} from '../../key/types';
import {follow} from '../follow';
import type {State} from '../slices';
import type {AppContext, AppStore} from '../types';

const selectKeySettings = createSelector(
  [
    (state: State) => state.vehicles.all,
    (state: State) => state.vehicles.calibrations,
    ({phone}: State) => phone.permissions.bluetooth === 'granted',
    ({phone}: State) =>
      phone.foreground || phone.permissions.background === 'granted',
  ],
  (vehicles, calibrations, bluetoothAllowed, mayRun): KeySettings => ({
    bluetoothAllowed,
    cars: vehicles.map(({unlockRssi, lockRssi, ...vehicle}) => ({
      vehicleId: vehicle.id,
      serial: vehicle.unitSerial,
      configVersion: vehicle.configVersion,
      sealedConfig: vehicle.sealedConfig,
      serviceUntil: vehicle.serviceUntil,
      passiveEntry:
        vehicle.proximityEnabled && bluetoothAllowed && mayRun
          ? (calibrations[vehicle.id] ?? {unlockRssi, lockRssi})
          : null,
    })),
  }),
);

/** Tells the key of every paired car, not only the one on screen. */
export const configureKey = (store: AppStore, {key}: AppContext): Stop =>
  follow(store, selectKeySettings, settings => {
    key.configure(settings);
  });
