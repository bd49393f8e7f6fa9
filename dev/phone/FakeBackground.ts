import type {Background, BackgroundNotice} from '../../src/services/Background';
import {Observable} from '../standins/Observable';
import type {FakePermissions} from './FakePermissions';

export class FakeBackground implements Background {
  /** Null unless the service runs. */
  readonly notice = new Observable<BackgroundNotice | null>(null);

  constructor(private readonly permissions: FakePermissions) {}

  /** Android refuses a connected-device service to an app that may not use Bluetooth. */
  async start(notice: BackgroundNotice): Promise<void> {
    if (!this.permissions.has('bluetooth')) {
      throw new Error('The service needs the Bluetooth permission.');
    }
    this.notice.set(notice);
  }

  async stop(): Promise<void> {
    this.notice.set(null);
  }

  /** A simulated phone never suspends an app, so there is nothing to put off. */
  finish = (): void => {};
}
