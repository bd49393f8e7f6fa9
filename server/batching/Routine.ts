import type {Context} from '../context';

/** Background work that runs again and again, never twice at once, and outlives its failures. */
export class Routine {
  private readonly timer: ReturnType<typeof setInterval>;
  private running: Promise<void> | null = null;
  private failing = false;

  constructor(
    log: Context['log'],
    failure: string,
    everyMs: number,
    work: () => Promise<void>,
  ) {
    this.timer = setInterval(() => {
      this.running ??= work()
        .then(() => {
          this.failing = false;
        })
        .catch((err: unknown) => {
          // An outage is logged once, not at every try.
          log[this.failing ? 'debug' : 'warn']({err}, failure);
          this.failing = true;
        })
        .finally(() => (this.running = null));
    }, everyMs);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.running;
  }
}
