import {setTimeout as sleep} from 'node:timers/promises';
import {InFlight} from '../batching/InFlight';
import type {Context} from '../context';
import type {Metrics} from '../metrics/metrics';
import type {Delivery} from './delivery';
import {storeIsolated} from './storeIsolated';

/** A batch goes once it is this old, or this full. */
const GATHER_MS = 50;
const BATCH_REPORTS = 250;
const MAX_BATCH_REPORTS = 2000;
/** Batches in the database at once. */
const LANES = 3;
const MAX_WAITING_REPORTS = 100_000;
const RETRY_AFTER_MS = [100, 500, 2000];

/** Group commit: many units' reports share a transaction, and are acknowledged after it. */
export class Ingest {
  private readonly waiting: Delivery[] = [];
  private waitingReports = 0;
  private readonly lanes = new InFlight();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopping = false;

  constructor(
    private readonly context: Context,
    private readonly metrics: Metrics,
  ) {
    metrics.gauge(
      'reports_waiting',
      'Reports that wait for a batch.',
      () => this.waitingReports,
    );
  }

  add(delivery: Delivery): void {
    // The unit's outbox is the queue that cannot be lost, so shedding here loses nothing.
    if (this.stopping || this.waitingReports >= MAX_WAITING_REPORTS) {
      this.metrics.reportsDeferred.inc(delivery.reports.length);
      delivery.sender.settle(null);
      return;
    }
    this.waiting.push(delivery);
    this.waitingReports += delivery.reports.length;
    this.schedule();
  }

  async stop(): Promise<void> {
    this.stopping = true;
    this.launch();
    await this.lanes.idle();
  }

  private schedule() {
    if (this.waitingReports >= BATCH_REPORTS || this.stopping) {
      this.launch();
    } else if (this.waitingReports > 0) {
      this.timer ??= setTimeout(() => this.launch(), GATHER_MS);
    }
  }

  private launch() {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.lanes.size >= LANES || this.waiting.length === 0) {
      return;
    }
    let count = 0;
    let reports = 0;
    for (const delivery of this.waiting) {
      count++;
      reports += delivery.reports.length;
      if (reports >= MAX_BATCH_REPORTS) {
        break;
      }
    }
    this.waitingReports -= reports;
    const lane = this.commit(this.waiting.splice(0, count), reports);
    void this.lanes.track(lane).then(() => this.schedule());
  }

  private async commit(batch: Delivery[], size: number) {
    const {metrics} = this;
    const stopTimer = metrics.batchSeconds.startTimer();
    const stored = await this.storeWithRetries(batch);
    stopTimer();
    (stored ? metrics.reportsAcknowledged : metrics.reportsDeferred).inc(size);
    for (const {sender, reports} of batch) {
      sender.settle(stored ? (reports.at(-1)?.seq ?? null) : null);
    }
  }

  private async storeWithRetries(batch: Delivery[]): Promise<boolean> {
    for (let failures = 0; ; failures++) {
      try {
        const discarded = await storeIsolated(this.context, batch);
        this.metrics.reportsDiscarded.inc(discarded);
        return true;
      } catch (err) {
        const pause = RETRY_AFTER_MS[failures];
        if (pause === undefined || this.stopping) {
          this.context.log.error({err}, 'reports not stored');
          return false;
        }
        await sleep(pause);
      }
    }
  }
}
