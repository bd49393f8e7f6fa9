import type {Stop} from '@fobless/protocol';
import type {LocalNotification, Notifier} from '../../src/services/Notifier';
import {Observable} from '../standins/Observable';
import {FakeLinks} from './FakeLinks';
import type {FakePermissions} from './FakePermissions';
import type {Log} from './Log';

export class FakeNotifier implements Notifier {
  /** Those still on the phone, oldest first. */
  readonly tray = new Observable<LocalNotification[]>([]);
  private readonly taps = new FakeLinks();

  constructor(
    private readonly permissions: FakePermissions,
    private readonly shown: Log<LocalNotification>,
  ) {}

  /** Without the permission a system drops it, and tells the app nothing. */
  async show(notification: LocalNotification): Promise<void> {
    if (this.permissions.has('notifications')) {
      this.dismiss(notification);
      this.tray.set([...this.tray.get(), notification]);
      this.shown.add(notification);
    }
  }

  async clear(ids?: string[]): Promise<void> {
    this.tray.set(this.tray.get().filter(({id}) => ids && !ids.includes(id)));
  }

  onOpen = (listener: (link: string) => void): Stop => {
    void this.taps.initial().then(link => link && listener(link));
    return this.taps.onOpen(listener);
  };

  tap(notification: LocalNotification): void {
    this.dismiss(notification);
    this.taps.open(notification.link);
  }

  dismiss({id}: LocalNotification): void {
    this.tray.set(this.tray.get().filter(other => other.id !== id));
  }
}
