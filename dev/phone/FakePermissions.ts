import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../../src/services/Permissions';
import type {Disk} from '../standins/Disk';
import type {Observable} from '../standins/Observable';
import {Prompts} from './Prompts';
import {stored} from './stored';

type Statuses = Record<PermissionName, Observable<PermissionStatus>>;

/** As on an iPhone, each is asked for once: a refusal can be undone only in Settings. */
export class FakePermissions implements Permissions {
  readonly prompts = new Prompts<PermissionName>();
  readonly status: Statuses;

  constructor(
    disk: Disk,
    private readonly showSettings: () => void,
  ) {
    this.status = Object.fromEntries(
      PERMISSION_NAMES.map(name => [name, stored(disk, name, 'denied')]),
    ) as Statuses;
  }

  has(name: PermissionName): boolean {
    return this.status[name].get() === 'granted';
  }

  grantAll(): void {
    PERMISSION_NAMES.forEach(name => this.status[name].set('granted'));
  }

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.status[name].get();
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    const status = this.status[name];
    if (status.get() === 'denied') {
      status.set((await this.prompts.ask(name)) ? 'granted' : 'blocked');
    }
    return status.get();
  }

  async openSettings(): Promise<void> {
    this.showSettings();
  }
}
