import type {Clock, Stop} from '@fobless/protocol';

interface Timer {
  due: number;
  task: () => void;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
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

  /** Runs the next timer due by uptime `end`. With none left, it moves to `end` and gives false. */
  stepUntil(end: number): boolean {
    let first: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.due <= end && (!first || timer.due < first.due)) {
        first = timer;
      }
    }
    this.elapsed = first?.due ?? end;
    if (first) {
      this.timers.delete(first);
      first.task();
    }
    return first !== undefined;
  }
}
