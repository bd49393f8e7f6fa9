import {
  DEFAULT_SETTINGS,
  LINK_LOSS_MS,
  MIN_THRESHOLD_GAP_DB,
  type CommandType,
  type Snapshot,
  type Thresholds,
  type Whereabouts,
} from '@fobless/protocol';
import {SignalAverage} from './SignalAverage';

/** A phone that stays below the unlock threshold for this long has gone indoors. */
const SETTLED_MS = 5 * 60_000;
/** A phone that has lain still for this long is on a table, and its owner is not walking up. */
const STILL_MS = 2 * 60_000;
/** This near the unlock threshold, noise alone would undo a lock by hand. */
const BESIDE_DB = 8;

type Car = Pick<
  Snapshot,
  'locked' | 'lockHolds' | 'ignitionOn' | 'engineRunning' | 'cooldownLeftMs'
>;

/**
 * Decides where the phone is and when the car should unlock. It has no timers:
 * every call brings the uptime, so it is right however long the phone has slept.
 */
export class ProximityEngine {
  thresholds: Thresholds = DEFAULT_SETTINGS;
  readonly average = new SignalAverage();
  private place: Exclude<Whereabouts, 'off'> = 'unsure';
  /** The signal has reached the unlock threshold since the phone last left. */
  private arrived = false;
  /** The car was locked with this phone beside it, and stays locked until the phone has left. */
  private held = false;
  private closeAt: number | null = null;
  private contactAt: number | null = null;
  private quietUntil = 0;
  private car: Car | null = null;

  get whereabouts(): Whereabouts {
    return this.place;
  }

  /** Applies the rules that only time triggers. */
  advance(now: number): void {
    if (this.contactAt !== null && now - this.contactAt >= LINK_LOSS_MS) {
      // What the car did meanwhile was not done in this phone's presence.
      this.car = null;
      this.average.clear();
      this.leave('gone');
    } else if (this.closeAt === null || this.car?.ignitionOn) {
      this.closeAt = now;
    } else if (now - this.closeAt >= SETTLED_MS) {
      this.leave(this.place === 'gone' ? 'gone' : 'around');
    }
  }

  /** The unit was heard. */
  onContact(now: number): void {
    this.advance(now);
    this.contactAt = now;
  }

  onCar(car: Car, now: number): void {
    const before = this.car;
    this.car = car;
    this.quietUntil = now + car.cooldownLeftMs;
    if (before && !before.locked && car.lockHolds) {
      this.holdIfBeside(now);
    }
    // Seeing the key turned shows that the phone is aboard, however weak its signal.
    if (before && !before.ignitionOn && car.ignitionOn) {
      this.beHere(now);
    }
  }

  onReading(rssi: number, now: number): void {
    this.average.add(rssi, now);
    const average = this.average.at(now);
    const {unlockRssi, lockRssi} = this.thresholds;
    if (average === null) {
      return;
    }
    if (average >= unlockRssi) {
      this.arrived = true;
      this.beHere(now);
    } else if (average < lockRssi && !this.car?.ignitionOn) {
      this.leave('gone');
    } else if (
      this.place === 'gone' &&
      average >= lockRssi + MIN_THRESHOLD_GAP_DB
    ) {
      this.place = 'around';
    }
  }

  /** The unit has carried out this phone's own command. */
  onCommand(type: CommandType, now: number): void {
    if (type === 'lock' || type === 'arm') {
      this.holdIfBeside(now);
    } else if (
      type === 'unlock' &&
      (this.average.at(now) ?? -Infinity) >= this.thresholds.lockRssi
    ) {
      this.beHere(now);
    }
  }

  /** No unlock until the phone has left and come back. */
  hold(now: number): void {
    this.held = true;
    this.closeAt = now;
  }

  wantsUnlock(now: number, stillForMs: number | null): boolean {
    const {car} = this;
    return (
      car !== null &&
      car.locked &&
      !car.engineRunning &&
      !car.ignitionOn &&
      !this.held &&
      now >= this.quietUntil &&
      (stillForMs ?? 0) < STILL_MS &&
      (this.average.at(now) ?? -Infinity) >= this.thresholds.unlockRssi
    );
  }

  private holdIfBeside(now: number): void {
    if (
      this.arrived ||
      (this.average.at(now) ?? 0) >= this.thresholds.unlockRssi - BESIDE_DB
    ) {
      this.hold(now);
    }
  }

  private beHere(now: number): void {
    this.place = 'here';
    this.closeAt = now;
  }

  private leave(place: 'around' | 'gone'): void {
    this.place = place;
    this.arrived = this.held = false;
  }
}
