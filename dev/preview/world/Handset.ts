import type {Runtime} from '../../../src/store/startApp';
import type {ScriptedAlerts} from '../../api/ScriptedAlerts';
import type {SimulatedPhone} from '../../phone/SimulatedPhone';
import {stored} from '../../phone/stored';
import {Observable} from '../../standins/Observable';
import type {MeteredRadio} from './MeteredRadio';

/** One of the preview's phones, and whether the app runs on it. */
export class Handset {
  /** Each launch has a number of its own. Null while the app is not running. */
  readonly run = new Observable<number | null>(null);
  /** Set by the running app's frame. */
  app: {runtime: Runtime; alerts: ScriptedAlerts} | null = null;
  private launches = 0;
  private readonly used: Observable<boolean>;

  constructor(
    readonly name: string,
    readonly phone: SimulatedPhone,
    readonly radio: MeteredRadio,
  ) {
    this.used = stored(phone.parts.disk, 'used', false);
    if (this.used.get()) {
      this.open();
    }
  }

  /** A phone that was never picked up runs nothing, which keeps the page light. */
  pickUp(): void {
    if (!this.used.get()) {
      this.used.set(true);
      this.open();
    }
  }

  open = (): void => {
    this.phone.foreground.set(true);
    this.run.set(this.run.get() ?? ++this.launches);
  };

  openLink(url: string): void {
    this.open();
    this.phone.links.open(url);
  }

  /** The account that the running app is signed in to, if any. */
  accountId(): string | null {
    return this.app?.runtime.store.getState().session.user?.id ?? null;
  }

  /** The vehicle that the running app knows this unit by, if any. */
  vehicleIdOf(serial: string): string | null {
    const vehicles = this.app?.runtime.store.getState().vehicles.all;
    return vehicles?.find(({unitSerial}) => unitSerial === serial)?.id ?? null;
  }

  kill = (): void => {
    this.phone.kill();
    this.phone.foreground.set(false);
    this.app = null;
    this.run.set(null);
  };

  relaunch(): void {
    if (this.run.get() !== null) {
      this.kill();
      this.open();
    }
  }
}
