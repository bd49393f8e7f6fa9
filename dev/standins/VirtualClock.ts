import {setImmediate as settle} from 'node:timers/promises';
import {ManualClock} from './ManualClock';

/** A manual clock for asynchronous code under Node: replays and tests. */
export class VirtualClock extends ManualClock {
  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  async advance(ms: number): Promise<void> {
    const end = this.uptime() + ms;
    do {
      await settle();
    } while (this.stepUntil(end));
  }
}
