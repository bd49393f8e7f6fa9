import {IMMOBILIZE_BELOW_KMH, Timer} from '@fobless/protocol';
import {Durable} from '../storage/Durable';
import type {RuleContext} from './RuleContext';

const SLOW_FOR_MS = 3000;
/** Readings further apart than this say nothing of the time between them. */
const READING_LIFE_MS = 6000;

/** Cuts the engine's circuit, but never while the car may be moving. */
export class Immobilizer {
  private readonly record;
  /** Runs while the last known speed was unsafe: a car can roll with the ignition off. */
  private readonly rolling;
  private slow: {since: number; last: number} | null = null;

  constructor(private readonly unit: RuleContext) {
    this.record = new Durable<{mode: 'off' | 'pending' | 'on'}>(
      unit.flash,
      'immobilizer',
      {mode: 'off'},
    );
    this.rolling = new Timer(unit.clock, () => this.engageIfParked());
    unit.car.setImmobilizer(this.mode === 'on');
    if (this.mode === 'pending') {
      this.rolling.start(READING_LIFE_MS);
    }
  }

  get mode() {
    return this.record.value.mode;
  }

  get carIsRolling(): boolean {
    return this.rolling.running;
  }

  request(): void {
    if (this.mode === 'off') {
      this.record.update({mode: 'pending'});
      this.engageIfParked();
    }
  }

  release(): void {
    this.record.update({mode: 'off'});
    this.unit.car.setImmobilizer(false);
  }

  /** Takes the receiver's own speed, or null when it has none, which counts as moving. */
  onSpeed(speedKmh: number | null): void {
    const now = this.unit.clock.uptime();
    if (speedKmh === null || speedKmh >= IMMOBILIZE_BELOW_KMH) {
      this.slow = null;
      if (speedKmh !== null) {
        this.rolling.start(READING_LIFE_MS);
      }
      return;
    }
    const since =
      this.slow && now - this.slow.last <= READING_LIFE_MS
        ? this.slow.since
        : now;
    this.slow = {since, last: now};
    this.rolling.stop();
    if (now - since >= SLOW_FOR_MS) {
      this.engage();
    } else {
      this.engageIfParked();
    }
  }

  engageIfParked(): void {
    if (!this.unit.car.read().ignitionOn && !this.rolling.running) {
      this.engage();
    }
  }

  private engage(): void {
    if (this.mode === 'pending') {
      this.record.update({mode: 'on'});
      this.unit.car.setImmobilizer(true);
      this.unit.log('immobilized');
      this.unit.changed();
    }
  }
}
