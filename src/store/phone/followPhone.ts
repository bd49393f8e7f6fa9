import type {Stop} from '@fobless/protocol';
import {languageOf} from '../../i18n/createI18n';
import {networkChanged} from '../connection/connectionSlice';
import {follow, stopAll, whileTrue} from '../follow';
import type {AppContext, AppStore} from '../types';
import {checkPermissions} from './permissions';
import {activityChanged, bluetoothSwitched, localeRead} from './phoneSlice';

/** Mirrors the phone's switches and settings in the store. */
export function followPhone(
  store: AppStore,
  {services, i18n}: AppContext,
): Stop {
  const {activity, crashes, device, network, radio} = services;
  const {dispatch} = store;

  return stopAll(
    network.onChange(connected => dispatch(networkChanged(connected))),
    activity.onChange(foreground => {
      dispatch(activityChanged(foreground));
      if (foreground) {
        // The owner may be back from the system's settings.
        dispatch(localeRead(device.locale()));
        void dispatch(checkPermissions());
      }
    }),
    whileTrue(
      store,
      state => state.phone.permissions.bluetooth === 'granted',
      () =>
        stopAll(
          radio.onPower(on => dispatch(bluetoothSwitched(on))),
          () => dispatch(bluetoothSwitched(null)),
        ),
    ),
    follow(
      store,
      state => state.phone.locale,
      locale => {
        void i18n.changeLanguage(languageOf(locale));
      },
    ),
    follow(
      store,
      state => state.vehicles.selectedId,
      vehicleId => {
        crashes.setVehicle(vehicleId);
      },
    ),
  );
}
