import {fromBase64, Timer} from '@fobless/protocol';
import type {KeyServices, KeyStatus} from './types';

/** Counters are reserved in blocks, so that no frame waits for the keychain. */
const BLOCK = 1000;
const RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface HeldKey {
  keyId: string;
  secret: Uint8Array;
}

/** One vehicle's key, read once from secure storage and kept in memory. */
export class StoredKey {
  status: KeyStatus = 'unread';
  key: HeldKey | null = null;
  private counter = 0;
  private reserved = 0;
  private reading: Promise<void> | null = null;
  private retryMs = RETRY_MS;
  private closed = false;
  private readonly retry;

  constructor(
    private readonly services: KeyServices,
    private readonly vehicleId: string,
    private readonly onStatus: (status: KeyStatus) => void,
  ) {
    this.retry = new Timer(services.clock, () => this.load());
  }

  /** Call it at every chance: a phone in the background may never run the retry's timer. */
  async load(): Promise<void> {
    if (this.status === 'unread' && !this.closed) {
      this.reading ??= this.read().finally(() => (this.reading = null));
      await this.reading;
    }
  }

  setRecognised(recognised: boolean): void {
    if (this.key) {
      this.setStatus(recognised ? 'held' : 'not_recognised');
    }
  }

  /** Takes the unit's count from its greeting, in case this phone has lost its own. */
  catchUp(unitCounter: number): void {
    this.counter = Math.max(this.counter, unitCounter);
    this.reserve();
  }

  nextCounter(): number {
    this.counter += 1;
    return this.counter;
  }

  reserve(): void {
    if (this.reserved - this.counter < BLOCK / 2) {
      this.reserved = this.counter + BLOCK;
      // A failure locks nobody out: the next greeting gives the count again.
      this.services.keyVault
        .saveCounter(this.vehicleId, this.reserved)
        .catch(error => this.services.crashes.capture(error, this.vehicleId));
    }
  }

  close(): void {
    this.closed = true;
    this.retry.stop();
  }

  private async read(): Promise<void> {
    let stored;
    try {
      stored = await this.services.keyVault.read(this.vehicleId);
    } catch (error) {
      if (this.retryMs === RETRY_MS) {
        this.services.crashes.capture(error, this.vehicleId);
      }
      this.retry.start(this.retryMs);
      this.retryMs = Math.min(2 * this.retryMs, LONGEST_RETRY_MS);
      return;
    }
    if (stored) {
      this.key = {keyId: stored.keyId, secret: fromBase64(stored.secret)};
      this.counter = this.reserved = stored.counter;
    }
    this.setStatus(stored ? 'held' : 'missing');
  }

  private setStatus(status: KeyStatus): void {
    if (status !== this.status && !this.closed) {
      this.status = status;
      this.onStatus(status);
    }
  }
}
