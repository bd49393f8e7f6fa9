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

/** Automatic unlock, the walk-away lock, and the lock after an unlock that nobody used. */
export class PassiveEntry {
  readonly presence;
  private readonly record;
  private readonly retry;
  private relockAt: number;
  private quietUntil = 0;
  private stepOutUntil = 0;

  constructor(
    private readonly unit: RuleContext,
    private readonly alarm: Alarm,
  ) {
    this.record = new Durable(unit.flash, 'passiveEntry', {
      /** The last phone has left, and the car is still to be locked. */
      left: false,
      /** Unlocked automatically, and no door has opened since. */
      unused: false,
      lockedByDeparture: false,
    });
    this.presence = new Presence(unit, () => this.onDeparture());
    this.retry = new Timer(unit.clock, () => this.lockIfDue());
    this.relockAt = unit.clock.uptime() + RELOCK_MS;
  }

  get cooldownLeftMs(): number {
    return Math.max(0, Math.ceil(this.quietUntil - this.unit.clock.uptime()));
  }

  get lockHolds(): boolean {
    return this.unit.car.read().locked && !this.record.value.lockedByDeparture;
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

  refusalToUnlock(): Refusal | null {
    const {engineRunning, ignitionOn} = this.unit.car.read();
    if (this.paused) {
      return 'service_mode';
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
      this.act(false);
    }
  }

  /** An unlock by hand holds until a phone next leaves. */
  unlockedByHand(): void {
    this.presence.forgetLost();
    this.record.update({left: false, unused: false});
  }

  onSensors(now: Sensors, before: Sensors): void {
    if (now.locked) {
      this.record.update({left: false, unused: false});
    } else {
      const used = now.doorOpen || now.ignitionOn;
      this.record.update({
        lockedByDeparture: false,
        unused: this.record.value.unused && !used,
      });
    }
    if (before.ignitionOn && !now.ignitionOn) {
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
    if (!this.presence.anyoneHere && !this.unit.car.read().locked) {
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
    );
    const wait = dueAt - this.unit.clock.uptime();
    if (wait > 0) {
      this.retry.start(wait);
    } else {
      this.act(true);
      this.record.update({left: false, unused: false, lockedByDeparture: left});
    }
  }

  private act(lock: boolean): void {
    this.unit.car.setLocked(lock);
    this.alarm.setArmed(lock);
    this.quietUntil = this.unit.clock.uptime() + COOLDOWN_MS;
    this.unit.log(lock ? 'lock_auto' : 'unlock_auto');
  }
}
