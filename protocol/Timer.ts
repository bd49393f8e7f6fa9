import type {Clock, Stop} from './primitives';

/** Runs one task at a time that can be moved or cancelled. */
export class Timer {
  private cancel: Stop | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void,
  ) {}

  get running(): boolean {
    return this.cancel !== null;
  }

  start(ms: number): void {
    this.stop();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      this.task();
    });
  }

  stop(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
