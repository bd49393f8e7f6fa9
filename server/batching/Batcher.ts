import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

const MAX_BATCH = 500;
const MAX_WAITING = 200_000;

/**
 * Runs one batch at a time, of whatever came in meanwhile, so that a crowd
 * costs a few queries and one connection. Each caller gets its batch's result.
 */
export class Batcher<Item, Result = void> {
  private readonly waiting: Waiter<Item, Result>[] = [];
  private running: Promise<void> | null = null;

  /** With `gatherMs`, a batch that is not full waits that long for company. */
  constructor(
    private readonly run: (items: Item[]) => Promise<Result>,
    private readonly gatherMs = 0,
  ) {}

  add(item: Item): Promise<Result> {
    if (this.waiting.length >= MAX_WAITING) {
      return Promise.reject(new Error('Too much waits for the database.'));
    }
    this.running ??= nextTurn().then(() => this.drain());
    return new Promise((resolve, reject) =>
      this.waiting.push({item, resolve, reject}),
    );
  }

  async idle(): Promise<void> {
    await this.running;
  }

  private async drain() {
    while (this.waiting.length > 0) {
      if (this.gatherMs > 0 && this.waiting.length < MAX_BATCH) {
        await sleep(this.gatherMs);
      }
      const batch = this.waiting.splice(0, MAX_BATCH);
      try {
        const result = await this.run(batch.map(({item}) => item));
        batch.forEach(({resolve}) => resolve(result));
      } catch (error) {
        // Those behind it fail too, or an outage would let them pile up.
        const failed = batch.concat(this.waiting.splice(0));
        failed.forEach(({reject}) => reject(error));
      }
    }
    this.running = null;
  }
}
