import type {Clock} from '@fobless/protocol';
import {Observable} from '../standins/Observable';

/** What has happened, oldest first, each entry with its time. */
export class Log<Entry extends object> extends Observable<
  (Entry & {at: number})[]
> {
  constructor(private readonly clock: Clock) {
    super([]);
  }

  add(entry: Entry): void {
    this.set([...this.get(), {...entry, at: this.clock.now()}]);
  }
}
