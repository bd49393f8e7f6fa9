import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import type {Services} from '../../src/services/Services';
import {createCloud} from '../cloud/createCloud';
import {Activity} from './Activity';
import {createAndroidBackground} from './background/createAndroidBackground';
import {createIosBackground} from './background/createIosBackground';
import {clock} from './clock';
import {createCrashReporter} from './createCrashReporter';
import {createDevice} from './createDevice';
import {createLocation} from './createLocation';
import {createNetwork} from './createNetwork';
import {createNotifier} from './createNotifier';
import {createPermissions} from './createPermissions';
import {crypto} from './crypto';
import {fileShare} from './fileShare';
import {haptics} from './haptics';
import {createKeyVault} from './keychain/createKeyVault';
import {createSessionVault} from './keychain/createSessionVault';
import {ownerCheck} from './keychain/ownerCheck';
import {Secrets} from './keychain/Secrets';
import {dialer, PhoneLinks} from './linking';
import {createMapView} from './map/createMapView';
import {createMotion} from './motion/createMotion';
import {createRadio} from './radio/createRadio';
import {readSettings} from './settings';

/** Call it once, as the bundle loads: it also registers the tasks that run with no screen. */
export function createServices() {
  const settings = readSettings(Config);
  const crashes = createCrashReporter(settings.SENTRY_DSN);
  const storage = createAsyncStorage('fobless');
  const secrets = new Secrets(storage);
  const activity = new Activity();
  const permissions = createPermissions(activity);
  const network = createNetwork();

  return {
    ...createCloud(settings.SERVER_URL),
    activity,
    background:
      Platform.OS === 'android'
        ? createAndroidBackground(clock, permissions)
        : createIosBackground(),
    clock,
    crashes,
    crypto,
    device: createDevice(),
    dialer,
    files: fileShare,
    haptics,
    keyVault: createKeyVault(secrets),
    links: new PhoneLinks(),
    location: createLocation(clock),
    MapView: settings.MAPBOX_TOKEN
      ? createMapView(settings.MAPBOX_TOKEN, network)
      : null,
    motion: createMotion(clock),
    network,
    notifier: createNotifier(),
    ownerCheck,
    permissions,
    radio: createRadio(clock, storage),
    sessionVault: createSessionVault(secrets),
    storage,
  } satisfies Services;
}
