import {setImmediate as settle} from 'node:timers/promises';
import type {Clock, Stop} from '@fobless/protocol';

interface Timer {
  due: number;
  task: () => void;
}

/** A clock that moves only when told to, for replays and tests under Node. */
export class VirtualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly start = Date.UTC(2027, 0, 7, 12)) {}

  now = (): number => this.start + this.elapsed;

  uptime = (): number => this.elapsed;

  after = (ms: number, task: () => void): Stop => {
    const timer = {due: this.elapsed + Math.max(0, Math.ceil(ms)), task};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  async advance(ms: number): Promise<void> {
    const end = this.elapsed + ms;
    await settle();
    for (let timer = this.firstDue(end); timer; timer = this.firstDue(end)) {
      this.timers.delete(timer);
      this.elapsed = timer.due;
      timer.task();
      await settle();
    }
    this.elapsed = end;
  }

  private firstDue(end: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.due <= end && (!first || timer.due < first.due)) {
        first = timer;
      }
    }
    return first;
  }
}
