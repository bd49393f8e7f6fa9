import type {Clock, LatLon} from '@fobless/protocol';
import type {Device, DeviceLocale} from '../../src/services/Device';
import type {TextFile} from '../../src/services/FileShare';
import type {HapticKind} from '../../src/services/Haptics';
import type {LocalNotification} from '../../src/services/Notifier';
import type {Radio} from '../../src/services/Radio';
import type {Disk} from '../standins/Disk';
import {FakeKeyVault} from '../standins/FakeKeyVault';
import {Observable} from '../standins/Observable';
import {AppProcess} from './AppProcess';
import {FakeBackground} from './FakeBackground';
import {FakeLinks} from './FakeLinks';
import {FakeMotion} from './FakeMotion';
import {FakeNotifier} from './FakeNotifier';
import {FakeOwnerCheck} from './FakeOwnerCheck';
import {FakePermissions} from './FakePermissions';
import {FakeSessionVault} from './FakeSessionVault';
import {Log} from './Log';
import {folder, stored} from './stored';

interface PhoneParts extends Pick<Device, 'name' | 'platform'> {
  clock: Clock;
  disk: Disk;
  radio: Radio;
  /** Null while the phone has no fix. */
  position(): LatLon | null;
}

const USUAL_LOCALE: DeviceLocale = {
  languageTags: ['en-IE'],
  region: 'IE',
  timeZone: 'UTC',
  uses24HourClock: true,
  distanceUnit: 'km',
};

/** A phone as its owner sees and handles it. `launchServices` gives the app's side. */
export class SimulatedPhone {
  readonly internet: Observable<boolean>;
  readonly screenLock: Observable<boolean>;
  readonly locale: Observable<DeviceLocale>;
  readonly foreground = new Observable(true);
  /** The system's settings page for the app is on screen. */
  readonly settingsOpen = new Observable(false);

  readonly permissions: FakePermissions;
  readonly ownerCheck: FakeOwnerCheck;
  readonly motion: FakeMotion;
  readonly background: FakeBackground;
  readonly notifier: FakeNotifier;
  readonly links = new FakeLinks();
  readonly keyVault: FakeKeyVault;
  readonly sessionVault: FakeSessionVault;
  readonly storage: Disk;

  readonly calls: Log<{phone: string}>;
  readonly sharedFiles: Log<TextFile>;
  readonly notifications: Log<LocalNotification>;
  readonly haptics: Log<{kind: HapticKind}>;
  readonly crashes: Log<{error: unknown; vehicleId: string | null}>;

  private process: AppProcess | null = null;

  constructor(readonly parts: PhoneParts) {
    const {clock, disk} = parts;
    this.calls = new Log(clock);
    this.sharedFiles = new Log(clock);
    this.notifications = new Log(clock);
    this.haptics = new Log(clock);
    this.crashes = new Log(clock);

    this.internet = stored(disk, 'internet', true);
    this.screenLock = stored(disk, 'screenLock', true);
    this.locale = stored(disk, 'locale', USUAL_LOCALE);
    this.permissions = new FakePermissions(folder(disk, 'permissions'), () => {
      this.foreground.set(false);
      this.settingsOpen.set(true);
    });
    this.foreground.subscribe(() => this.settingsOpen.set(false));

    this.ownerCheck = new FakeOwnerCheck(this.screenLock);
    this.motion = new FakeMotion(clock, this.permissions);
    this.background = new FakeBackground(this.permissions);
    this.notifier = new FakeNotifier(this.permissions, this.notifications);
    this.keyVault = new FakeKeyVault(folder(disk, 'keys'));
    this.sessionVault = new FakeSessionVault(
      stored<string | null>(disk, 'session', null),
    );
    this.storage = folder(disk, 'storage');
  }

  /** The vehicles whose key is in the vault. */
  vehicleIds(): string[] {
    return [...folder(this.parts.disk, 'keys').keys()];
  }

  /** A phone runs one copy of an app, so this kills any earlier one. */
  startProcess(): AppProcess {
    this.kill();
    this.process = new AppProcess();
    return this.process;
  }

  kill(): void {
    this.process?.kill();
    this.background.notice.set(null);
    this.permissions.prompts.open.set([]);
    this.ownerCheck.prompts.open.set([]);
  }
}
