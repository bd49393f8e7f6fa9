import {
  COOLDOWN_MS,
  inServiceMode,
  LINK_LOSS_MS,
  Timer,
  type Refusal,
  type Whereabouts,
} from '@fobless/protocol';
import type {Sensors} from '../Hardware';
import {Durable} from '../storage/Durable';
import type {Alarm} from './Alarm';
import {Presence} from './Presence';
import type {RuleContext} from './RuleContext';

const RELOCK_MS = 60_000;
/** A lock that its sensor does not confirm is tried again, ever more rarely, to spare the motor. */
const MOTOR_MS = 3000;

/** Automatic unlock, the walk-away lock, and the lock after an unlock that nobody used. */
export class PassiveEntry {
  readonly presence;
  private readonly record;
  private readonly retry;
  private relockAt: number;
  private quietUntil = 0;
  private stepOutUntil = 0;
  private attempt: {lock: boolean; until: number} | null = null;
  private tries = 0;

  constructor(
    private readonly unit: RuleContext,
    private readonly alarm: Alarm,
  ) {
    this.record = new Durable(unit.flash, 'passiveEntry', {
      /** The last phone has left, and the car is still to be locked. */
      left: false,
      /** Unlocked automatically, and no door has opened since. */
      unused: false,
    });
    this.presence = new Presence(unit, () => this.onDeparture());
    this.retry = new Timer(unit.clock, () => this.lockIfDue());
    this.relockAt = unit.clock.uptime() + RELOCK_MS;
  }

  get cooldownLeftMs(): number {
    return Math.max(0, Math.ceil(this.quietUntil - this.unit.clock.uptime()));
  }

  hear(
    keyId: string,
    whereabouts: Whereabouts,
    lockAfterMs: number,
    askedAt: number,
  ): void {
    this.presence.hear(keyId, whereabouts, lockAfterMs, askedAt);
    if (this.presence.anyoneHere) {
      this.record.update({left: false});
    }
    this.unit.changed();
  }

  refusalToUnlock(keyId: string): Refusal | null {
    const {engineRunning, ignitionOn} = this.unit.car.read();
    if (this.paused) {
      return 'service_mode';
    }
    if (this.presence.isHeld(keyId)) {
      return 'held';
    }
    if (engineRunning || ignitionOn) {
      return 'engine_running';
    }
    return this.cooldownLeftMs > 0 ? 'cooldown' : null;
  }

  unlockFor(keyId: string): void {
    const {car, clock} = this.unit;
    this.hear(keyId, 'here', LINK_LOSS_MS, clock.uptime());
    if (car.read().locked) {
      this.relockAt = clock.uptime() + RELOCK_MS;
      this.record.update({unused: true});
      this.alarm.setArmed(false);
      this.drive(false);
    }
  }

  /** An unlock by hand holds until a phone next leaves. */
  unlockedByHand(): void {
    this.presence.forgetLost();
    this.record.update({left: false, unused: false});
  }

  onSensors(now: Sensors, before: Sensors): void {
    if (now.doorOpen || now.trunkOpen || now.ignitionOn) {
      this.record.update({unused: false});
    }
    if (now.locked !== before.locked) {
      this.onLocks(now);
    }
    if (
      (before.ignitionOn && !now.ignitionOn) ||
      (before.locked && !now.locked && this.record.value.left)
    ) {
      // A driver whose phone died on the way gets out before the car locks and arms.
      this.stepOutUntil = this.unit.clock.uptime() + LINK_LOSS_MS;
    }
    if (before.doorOpen && !now.doorOpen) {
      this.stepOutUntil = 0;
    }
    this.lockIfDue();
  }

  private get paused(): boolean {
    const config = this.unit.config();
    return (
      config.ownershipId === null || inServiceMode(config, this.unit.now())
    );
  }

  private onDeparture(): void {
    const {locked, ignitionOn} = this.unit.car.read();
    // A car that locked itself on the move is opened again to let its driver out.
    if (!this.presence.anyoneHere && (!locked || ignitionOn)) {
      this.record.update({left: true});
      this.lockIfDue();
    }
    this.unit.changed();
  }

  /** A lock that cannot happen yet waits: for the sensors to change, or for its time. */
  private lockIfDue(): void {
    if (this.paused) {
      this.record.update({left: false, unused: false});
    }
    const {left, unused} = this.record.value;
    const {locked, doorOpen, trunkOpen, ignitionOn} = this.unit.car.read();
    if (!(left || unused) || locked || doorOpen || trunkOpen || ignitionOn) {
      return;
    }
    const dueAt = Math.max(
      this.quietUntil,
      this.stepOutUntil,
      left ? 0 : this.relockAt,
      this.attempt?.until ?? 0,
    );
    const wait = dueAt - this.unit.clock.uptime();
    if (wait > 0) {
      this.retry.start(wait);
    } else {
      this.drive(true);
      this.retry.start(MOTOR_MS);
    }
  }

  private drive(lock: boolean): void {
    this.attempt = {
      lock,
      until: this.unit.clock.uptime() + MOTOR_MS * 2 ** this.tries,
    };
    this.tries = lock ? Math.min(this.tries + 1, 8) : 0;
    this.unit.car.setLocked(lock);
  }

  /** An automatic action is logged only once the sensor shows it. */
  private onLocks({locked, ignitionOn}: Sensors): void {
    const now = this.unit.clock.uptime();
    if (this.attempt?.lock === locked && now <= this.attempt.until) {
      this.alarm.setArmed(locked);
      this.quietUntil = now + COOLDOWN_MS;
      this.unit.log(locked ? 'lock_auto' : 'unlock_auto');
    }
    this.attempt = null;
    this.tries = 0;
    if (locked && !ignitionOn) {
      this.presence.hold();
      this.record.update({left: false, unused: false});
    }
  }
}
