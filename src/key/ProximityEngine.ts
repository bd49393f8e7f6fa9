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
  | 'locked'
  | 'doorOpen'
  | 'trunkOpen'
  | 'ignitionOn'
  | 'engineRunning'
  | 'cooldownLeftMs'
>;

/**
 * Decides where the phone is and when the car should unlock. It has no timers:
 * every call brings the uptime, so it is right however long the phone has slept.
 */
export class ProximityEngine {
  thresholds: Thresholds = DEFAULT_SETTINGS;
  /** Null with no sensor data. */
  stillForMs: number | null = null;
  readonly average = new SignalAverage();
  private place: Exclude<Whereabouts, 'off'> = 'unsure';
  /** The unit will not unlock for this phone until it has left, so there is no use in asking. */
  private held = false;
  /** Unlocked by hand from this phone, and the signal has yet to say from how far. */
  private unlockedByHand = false;
  private closeAt: number | null = null;
  private contactAt: number | null = null;
  private quietUntil = 0;
  private car: Car | null = null;

  /** With no average to go on, a phone that has been away leaves the matter to the unit. */
  whereabouts(now: number): Whereabouts {
    return this.place === 'gone' && this.average.at(now) === null
      ? 'unsure'
      : this.place;
  }

  /** The unit was heard. This applies the rules that only time triggers. */
  onContact(now: number): void {
    const {car} = this;
    if (this.contactAt !== null && now - this.contactAt >= LINK_LOSS_MS) {
      this.average.clear();
      this.leave('gone');
    } else if (
      this.closeAt === null ||
      car?.ignitionOn ||
      car?.doorOpen ||
      car?.trunkOpen
    ) {
      this.closeAt = now;
    } else if (now - this.closeAt >= SETTLED_MS && this.place !== 'gone') {
      this.leave('around');
    }
    this.contactAt = now;
  }

  onCar(car: Car, now: number): void {
    this.car = car;
    this.quietUntil = now + car.cooldownLeftMs;
    // A phone that is connected while the ignition is on is aboard, however weak its signal.
    if (car.ignitionOn) {
      this.arrive(now);
    }
  }

  onReading(rssi: number, now: number): void {
    this.average.add(rssi, now);
    const average = this.average.at(now);
    const {unlockRssi, lockRssi} = this.thresholds;
    if (average === null) {
      return;
    }
    if (this.unlockedByHand && average >= lockRssi) {
      this.beHere(now);
    } else if (average >= unlockRssi) {
      this.arrive(now);
    } else if (average < lockRssi && !this.car?.ignitionOn) {
      this.leave('gone');
    } else if (
      this.place === 'gone' &&
      average >= lockRssi + MIN_THRESHOLD_GAP_DB
    ) {
      this.place = 'around';
    }
    this.unlockedByHand = false;
  }

  /** The unit has carried out a command that this phone sent over Bluetooth. */
  onCommand(type: CommandType, now: number): void {
    const beside =
      (this.average.at(now) ?? 0) >= this.thresholds.unlockRssi - BESIDE_DB;
    const locks = type === 'lock' || type === 'arm';
    this.unlockedByHand ||= type === 'unlock';
    if (locks && beside) {
      this.beHere(now);
      this.hold();
    } else if (locks && this.place === 'here') {
      this.leave('around');
    }
  }

  hold(): void {
    this.held = true;
  }

  wantsUnlock(now: number): boolean {
    const {car} = this;
    return (
      car !== null &&
      car.locked &&
      !car.engineRunning &&
      !car.ignitionOn &&
      !this.held &&
      !this.still &&
      now >= this.quietUntil &&
      (this.average.at(now) ?? -Infinity) >= this.thresholds.unlockRssi
    );
  }

  get carNeedsLock(): boolean {
    return this.car !== null && !this.car.locked && !this.car.ignitionOn;
  }

  private get still(): boolean {
    return (this.stillForMs ?? 0) >= STILL_MS;
  }

  /** A phone on a table indoors does not come to the car. One left in the car stays there, or it would be locked in. */
  private arrive(now: number): void {
    if (!this.still || this.place === 'here') {
      this.beHere(now);
    } else if (this.place === 'unsure') {
      this.closeAt = now;
    }
  }

  private beHere(now: number): void {
    this.place = 'here';
    this.closeAt = now;
  }

  private leave(place: 'around' | 'gone'): void {
    this.place = place;
    this.held = false;
  }
}
