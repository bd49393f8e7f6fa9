import {ENDPOINT_NAMES, type Stop} from '@fobless/protocol';
import type {AlertChannel} from '../../src/services/AlertChannel';
import type {CrashReporter} from '../../src/services/CrashReporter';
import type {LiveHandlers} from '../../src/services/LiveFeed';
import type {CloudServices, Services} from '../../src/services/Services';
import type {Storage} from '../../src/services/Storage';
import type {Disk} from '../standins/Disk';
import {portableCrypto} from '../standins/portableCrypto';
import type {AppProcess} from './AppProcess';
import {fakeLocation} from './fakeLocation';
import {permittedRadio} from './permittedRadio';
import type {SimulatedPhone} from './SimulatedPhone';

const storageOn = (disk: Disk): Storage => ({
  getItem: async name => disk.get(name) ?? null,
  async setItem(name, value) {
    disk.set(name, value);
  },
  async removeItem(name) {
    disk.delete(name);
  },
});

function crashReporter({crashes}: SimulatedPhone): CrashReporter {
  let selected: string | null = null;
  return {
    capture: (error, vehicleId) =>
      crashes.add({error, vehicleId: vehicleId ?? selected}),
    setVehicle: vehicleId => (selected = vehicleId),
  };
}

function cloudOf(
  process: AppProcess,
  {api, live, alerts}: CloudServices,
): CloudServices {
  const subscribe = process.subscription(
    (...args: Parameters<AlertChannel['subscribe']>) => {
      alerts.subscribe(...args);
      return () => alerts.unsubscribe();
    },
  );
  let unsubscribe: Stop | undefined;
  return {
    api: {
      ...process.calls(api, ENDPOINT_NAMES),
      setToken: token => api.setToken(token),
    },
    live: {
      open: process.subscription((handlers: LiveHandlers) =>
        live.open(handlers),
      ),
      watch: vehicleIds => live.watch(vehicleIds),
    },
    alerts: {
      subscribe(handler, after) {
        unsubscribe?.();
        unsubscribe = subscribe(handler, after);
      },
      unsubscribe: () => unsubscribe?.(),
    },
  };
}

/** Starts a run of the app on the phone. Its services go dead when the phone kills it. */
export function launchServices(
  phone: SimulatedPhone,
  cloud: CloudServices,
  MapView: Services['MapView'] = null,
): Services {
  const process = phone.startProcess();
  const {clock, name, platform, position} = phone.parts;
  const {background, links, motion, notifier, permissions} = phone;
  const radio = permittedRadio(phone.parts.radio, permissions);
  const location = fakeLocation(clock, permissions, position);

  return {
    ...cloudOf(process, cloud),
    activity: {onChange: process.subscription(phone.foreground.follow)},
    background: {
      ...process.calls(background, ['start', 'stop']),
      finish: background.finish,
    },
    clock: process.clock(clock),
    crashes: crashReporter(phone),
    crypto: portableCrypto,
    device: {name, platform, locale: phone.locale.get},
    dialer: {open: async number => phone.calls.add({phone: number})},
    files: {share: async file => phone.sharedFiles.add(file)},
    haptics: {play: kind => phone.haptics.add({kind})},
    keyVault: process.calls(phone.keyVault, [
      'list',
      'read',
      'remove',
      'save',
      'saveCounter',
    ]),
    links: {
      ...process.calls(links, ['initial']),
      onOpen: process.subscription(links.onOpen),
    },
    location: {watch: process.subscription(location.watch)},
    MapView,
    motion: {
      ...process.calls(motion, ['stillForMs']),
      start: process.subscription(motion.start),
    },
    network: {onChange: process.subscription(phone.internet.follow)},
    notifier: {
      ...process.calls(notifier, ['clear', 'show']),
      onOpen: process.subscription(notifier.onOpen),
    },
    ownerCheck: process.calls(phone.ownerCheck, ['confirm']),
    permissions: process.calls(permissions, [
      'check',
      'openSettings',
      'request',
    ]),
    radio: {
      hold: process.subscription(radio.hold),
      onPower: process.subscription(radio.onPower),
      scan: process.subscription(radio.scan),
    },
    sessionVault: process.calls(phone.sessionVault, ['read', 'remove', 'save']),
    storage: process.calls(storageOn(phone.storage), [
      'getItem',
      'removeItem',
      'setItem',
    ]),
  };
}
