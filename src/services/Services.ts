import type {Clock, Crypto} from '@fobless/protocol';
import type {AlertChannel} from './AlertChannel';
import type {Api} from './Api';
import type {AppActivity} from './AppActivity';
import type {Background} from './Background';
import type {CrashReporter} from './CrashReporter';
import type {Device} from './Device';
import type {Dialer} from './Dialer';
import type {FileShare} from './FileShare';
import type {Haptics} from './Haptics';
import type {KeyVault} from './KeyVault';
import type {Links} from './Links';
import type {LiveFeed} from './LiveFeed';
import type {MapView} from './MapView';
import type {Motion} from './Motion';
import type {Network} from './Network';
import type {Notifier} from './Notifier';
import type {OwnerCheck} from './OwnerCheck';
import type {Permissions} from './Permissions';
import type {PhoneLocation} from './PhoneLocation';
import type {Radio} from './Radio';
import type {SessionVault} from './SessionVault';
import type {Storage} from './Storage';

export interface CloudServices {
  api: Api;
  live: LiveFeed;
  alerts: AlertChannel;
}

/** Everything outside the app. An entry point hands it in. */
export interface Services extends CloudServices {
  activity: AppActivity;
  background: Background;
  clock: Clock;
  crashes: CrashReporter;
  crypto: Crypto;
  device: Device;
  dialer: Dialer;
  files: FileShare;
  haptics: Haptics;
  keyVault: KeyVault;
  links: Links;
  location: PhoneLocation;
  /** Null in a build with no map token. The app then draws marker and route on a plain ground. */
  MapView: MapView | null;
  motion: Motion;
  network: Network;
  notifier: Notifier;
  ownerCheck: OwnerCheck;
  permissions: Permissions;
  radio: Radio;
  sessionVault: SessionVault;
  storage: Storage;
}
