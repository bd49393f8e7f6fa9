import type {Clock, Stop} from '@fobless/protocol';
import type {Motion} from '../../src/services/Motion';
import {Observable} from '../standins/Observable';
import type {FakePermissions} from './FakePermissions';

type Handling = 'carried' | 'still' | 'no_sensor';

export class FakeMotion implements Motion {
  readonly handling = new Observable<Handling>('carried');
  private stillSince = 0;
  private readonly watches = new Set<object>();

  constructor(
    private readonly clock: Clock,
    private readonly permissions: FakePermissions,
  ) {
    this.handling.subscribe(() => (this.stillSince = clock.uptime()));
  }

  /** As if the phone had been put down that long ago. */
  putDown(msAgo: number): void {
    this.handling.set('still');
    this.stillSince = this.clock.uptime() - msAgo;
  }

  start = (): Stop => {
    const watch = {};
    this.watches.add(watch);
    return () => this.watches.delete(watch);
  };

  async stillForMs(): Promise<number | null> {
    const handling = this.handling.get();
    if (
      handling === 'no_sensor' ||
      this.watches.size === 0 ||
      !this.permissions.has('motion')
    ) {
      return null;
    }
    return handling === 'still' ? this.clock.uptime() - this.stillSince : 0;
  }
}
