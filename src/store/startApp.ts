import type {Stop} from '@fobless/protocol';
import {persistStore} from 'redux-persist';
import {createI18n, languageOf} from '../i18n/createI18n';
import {PhoneKey} from '../key/PhoneKey';
import type {Services} from '../services/Services';
import {followAlerts} from './alerts/followAlerts';
import {configureKey} from './cars/configureKey';
import {withdrawLockWarnings} from './cars/confirmLock';
import {hearKey} from './cars/hearKey';
import {followCloud} from './connection/followCloud';
import {createStore} from './createStore';
import {stopAll} from './follow';
import {keepCache} from './persistence';
import {followPhone} from './phone/followPhone';
import {keepAlive} from './phone/keepAlive';
import {checkPermissions} from './phone/permissions';
import {appStarted, localeRead} from './phone/phoneSlice';
import {keepPreferences} from './session/keepPreferences';
import {restoreSession} from './session/restoreSession';
import {deliverSos} from './sos/deliverSos';
import type {AppContext} from './types';

/** Each of these runs from the moment that the cache is read until the app stops. */
const DUTIES = [
  followPhone,
  configureKey,
  keepAlive,
  keepCache,
  followCloud,
  followAlerts,
  withdrawLockWarnings,
  deliverSos,
  keepPreferences,
];

export interface Runtime extends Omit<AppContext, 'flush'> {
  store: ReturnType<typeof createStore>;
  /** Resolves once the cache is written. */
  stop(): Promise<void>;
}

/** Starts the store and the key. It renders nothing: the phone may wake the app with no screen. */
export function startApp(services: Services): Runtime {
  const locale = services.device.locale();
  const i18n = createI18n(languageOf(locale));
  const key = new PhoneKey(services, report => {
    store.dispatch(hearKey(report));
  });
  const context: AppContext = {
    services,
    key,
    i18n,
    flush: () => persistor.flush(),
  };
  const store = createStore(context);
  store.dispatch(localeRead(locale));

  let stopped = false;
  let stopDuties: Stop | undefined;
  const permissionsChecked = store.dispatch(checkPermissions());

  const persistor = persistStore(store, null, async () => {
    await permissionsChecked;
    if (stopped) {
      return;
    }
    stopDuties = stopAll(...DUTIES.map(duty => duty(store, context)));
    await store.dispatch(restoreSession());
    store.dispatch(appStarted());
  });

  async function stop() {
    stopped = true;
    stopDuties?.();
    key.stop();
    await persistor.flush();
    persistor.pause();
  }

  return {store, key, i18n, services, stop};
}
